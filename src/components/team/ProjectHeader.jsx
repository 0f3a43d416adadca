import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext.jsx';
import {useMemberActions} from '../../hooks/team/useMemberActions.js';
import {useProjectStatus} from '../../hooks/team/useProjectStatus.js';
import {useAccess} from '../../hooks/useAccess.js';
import {projectNameInput} from '../../utils/teamInputs.js';
import {Header, MenuModal} from '../index.js';
import SingleFieldModal from './SingleFieldModal.jsx';

/** A project's name and sync time, with the menu of its office work. */
const ProjectHeader = ({project}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {projects, uid} = useServices();
  const {canAdd, isLead} = useAccess(project.id);
  const {leave} = useMemberActions(project);
  const status = useProjectStatus(project);
  const [sheet, setSheet] = useState(null);
  const handleClose = () => setSheet(null);

  const link = (route, name, icon) => ({
    icon,
    label: t(`projects.${name}`),
    detail: t(`projects.${name}Detail`),
    onPress: () => navigation.navigate(route, {projectId: project.id}),
  });

  const items = [
    link('Quality', 'quality', 'shield-checkmark'),
    link('Reports', 'reports', 'document-text'),
    link('CodeList', 'codeList', 'pricetags'),
    link('Geoids', 'geoids', 'earth'),
    isLead && link('Recalculate', 'recalculate', 'calculator'),
    {
      icon: 'trash',
      tone: 'muted',
      label: t('job.deletedJobs'),
      onPress: () => navigation.navigate('DeletedJobs', {projectId: project.id}),
    },
    canAdd &&
      project.ownerId === uid && {
        icon: 'create',
        tone: 'muted',
        label: t('projects.rename'),
        onPress: () => setSheet('rename'),
      },
    canAdd && {icon: 'exit', tone: 'danger', label: t('projects.leave'), onPress: leave},
  ];

  return (
    <>
      <Header
        title={project.name}
        subtitle={status.text}
        actions={[
          {icon: 'sync', label: t('home.sync'), onPress: () => navigation.navigate('Sync')},
          {icon: 'ellipsis-vertical', label: t('projects.menu'), onPress: () => setSheet('menu')},
        ]}
      />
      {sheet === 'menu' ? (
        <MenuModal title={project.name} items={items} onClose={handleClose} />
      ) : null}
      {sheet === 'rename' ? (
        <SingleFieldModal
          title={t('projects.rename')}
          label={t('projects.name')}
          icon="map-outline"
          value={project.name}
          input={projectNameInput}
          onSave={(name) => projects.rename(project.id, name)}
          onClose={handleClose}
        />
      ) : null}
    </>
  );
};

export default ProjectHeader;
