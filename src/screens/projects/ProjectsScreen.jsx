import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import CloudBanners from '../../components/team/CloudBanners.jsx';
import ContinueCard from '../../components/team/ContinueCard.jsx';
import HeroScreen from '../../components/team/HeroScreen.jsx';
import LocalJobsCard from '../../components/team/LocalJobsCard.jsx';
import NewProjectModal from '../../components/team/NewProjectModal.jsx';
import PendingCard from '../../components/team/PendingCard.jsx';
import ProjectList from '../../components/team/ProjectList.jsx';
import VerifyEmailCard from '../../components/team/VerifyEmailCard.jsx';
import {useUser} from '../../context/AccountContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {useLastJob} from '../../hooks/team/useLastJob.js';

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
