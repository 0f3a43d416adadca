import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext.jsx';
import {useMemberActions} from '../../hooks/projects/useMemberActions.js';
import {useProjectStatus} from '../../hooks/projects/useProjectStatus.js';
import {useAccess} from '../../hooks/useAccess.js';
import {useModal} from '../../hooks/useModal.js';
import {projectNameInput} from '../../utils/teamInputs.js';
import {Header, MenuModal, SingleFieldModal} from '../index.js';

/** A project's name and sync time, with the menu of its office work. */
const ProjectHeader = ({project}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {projects, uid} = useServices();
  const {canAdd, isLead} = useAccess(project.id);
  const {leave} = useMemberActions(project);
  const status = useProjectStatus(project);
  const modal = useModal();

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
        onPress: modal.opener('rename'),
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
          {icon: 'ellipsis-vertical', label: t('projects.menu'), onPress: modal.opener('menu')},
        ]}
      />
      {modal.shown === 'menu' ? (
        <MenuModal title={project.name} items={items} onClose={modal.close} />
      ) : null}
      {modal.shown === 'rename' ? (
        <SingleFieldModal
          title={t('projects.rename')}
          label={t('projects.name')}
          icon="map-outline"
          value={project.name}
          input={projectNameInput}
          onSave={(name) => projects.rename(project.id, name)}
          onClose={modal.close}
        />
      ) : null}
    </>
  );
};

export default ProjectHeader;
