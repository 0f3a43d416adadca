import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import PendingCard from '../../components/account/PendingCard.jsx';
import VerifyEmailCard from '../../components/account/VerifyEmailCard.jsx';
import {HeroScreen} from '../../components/index.js';
import ContinueCard from '../../components/job/ContinueCard.jsx';
import LocalJobsCard from '../../components/job/LocalJobsCard.jsx';
import NewProjectModal from '../../components/projects/NewProjectModal.jsx';
import ProjectList from '../../components/projects/ProjectList.jsx';
import CloudBanners from '../../components/sync/CloudBanners.jsx';
import {useUser} from '../../context/AccountContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {useLastJob} from '../../hooks/job/useLastJob.js';

const ProjectsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {team} = useServices();
  const {displayName, email, emailVerified, certified} = useUser();
  const lastJob = useLastJob();
  const [creating, setCreating] = useState(false);

  // The most pressing card overlaps the hero.
  const [topCard, ...cards] = [
    lastJob && <ContinueCard key="continue" job={lastJob} />,
    !certified && <PendingCard key="pending" />,
    <LocalJobsCard key="local" />,
    !emailVerified && <VerifyEmailCard key="verify" email={email} />,
  ].filter(Boolean);

  const actions = [
    certified && {icon: 'sync', label: t('home.sync'), onPress: () => navigation.navigate('Sync')},
    {
      icon: 'settings-outline',
      label: t('settings.title'),
      onPress: () => navigation.navigate('Settings'),
    },
  ];

  return (
    <>
      <HeroScreen
        title={t('projects.title')}
        subtitle={displayName}
        actions={actions}
        card={topCard}
        onRefresh={team.refresh}>
        <CloudBanners flush={false} />
        {cards}
        <ProjectList onCreate={certified ? () => setCreating(true) : null} />
      </HeroScreen>
      {creating ? <NewProjectModal onClose={() => setCreating(false)} /> : null}
    </>
  );
};

export default ProjectsScreen;
