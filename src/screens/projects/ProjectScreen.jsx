import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, EmptyState, Screen, ScreenFrame, TabBar} from '../../components/index.js';
import JobList from '../../components/job/JobList.jsx';
import ProjectHeader from '../../components/projects/ProjectHeader.jsx';
import CloudBanners from '../../components/sync/CloudBanners.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {useAccess} from '../../hooks/useAccess.js';
import {useMembers} from '../../hooks/useMembers.js';
import {useProject} from '../../hooks/useProjects.js';
import {useRecords} from '../../hooks/useRecords.js';
import ReferenceTab from '../exchange/ReferenceTab.jsx';
import MembersTab from './MembersTab.jsx';

const Tabs = createBottomTabNavigator();

const TAB_OPTIONS = {headerShown: false};

const renderTabBar = (props) => <TabBar {...props} />;

const ProjectTabs = ({project}) => {
  const {t} = useTranslation();
  const jobs = useRecords('jobs', project.id).records;
  const referenceSets = useRecords('referenceSets', project.id).records;
  const members = useMembers(project.id).filter(({active}) => active);
  const tab = (name, icon, {length}) => ({title: t(`projects.tabs.${name}`), icon, count: length});
  const noJobs = (
    <EmptyState icon="locate" title={t('jobList.emptyTitle')} message={t('jobList.emptyMessage')} />
  );
  return (
    <Tabs.Navigator screenOptions={TAB_OPTIONS} tabBar={renderTabBar}>
      <Tabs.Screen name="JobsTab" options={tab('jobs', 'briefcase', jobs)}>
        {() => <JobList projectId={project.id} empty={noJobs} />}
      </Tabs.Screen>
      <Tabs.Screen name="ReferenceTab" options={tab('reference', 'layers', referenceSets)}>
        {() => <ReferenceTab projectId={project.id} />}
      </Tabs.Screen>
      <Tabs.Screen name="MembersTab" options={tab('members', 'people', members)}>
        {() => <MembersTab project={project} members={members} />}
      </Tabs.Screen>
    </Tabs.Navigator>
  );
};

const ProjectScreen = ({route}) => {
  const {t} = useTranslation();
  const {projectId} = route.params;
  const {projects} = useServices();
  const project = useProject(projectId);
  const {canAdd} = useAccess(projectId);

  useEffect(() => {
    projects.open(projectId);
  }, [projects, projectId]);

  if (!project) {
    return (
      <Screen title={t('projects.title')}>
        <EmptyState icon="map" tone="muted" title={t('projects.missing')} />
      </Screen>
    );
  }

  return (
    <ScreenFrame>
      <ProjectHeader project={project} />
      {canAdd ? (
        <CloudBanners flush />
      ) : (
        <Banner flush icon="lock-closed" message={t('projects.removedMessage')} />
      )}
      <ProjectTabs project={project} />
    </ScreenFrame>
  );
};

export default ProjectScreen;
