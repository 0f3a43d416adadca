import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useUser} from '../../context/AccountContext.jsx';
import {useJobActions} from '../../hooks/job/useJobActions.js';
import {useOpenJob} from '../../hooks/job/useOpenJob.js';
import {useAccess} from '../../hooks/useAccess.js';
import {useProjects} from '../../hooks/useProjects.js';
import {useRecords} from '../../hooks/useRecords.js';
import {useSearch} from '../../hooks/useSearch.js';
import {Button, List, NoMatches, OptionsModal, Page, SearchBar, Toolbar} from '../index.js';
import JobMenuModal from './JobMenuModal.jsx';
import JobRow from './JobRow.jsx';

/** The jobs of a project, newest first, or with a null `projectId` the local ones. */
const JobList = ({projectId, empty}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openJob = useOpenJob();
  const {canAdd, canEdit} = useAccess(projectId);
  const {records, loaded} = useRecords('jobs', projectId);
  const {found, searching, searchable, searchBar} = useSearch(
    useMemo(() => [...records].reverse(), [records]),
  );
  const {remove, move} = useJobActions(projectId);
  const [menuJob, setMenuJob] = useState(null);
  const [movingJob, setMovingJob] = useState(null);
  const destinations = useProjects().projects.filter(({removed}) => !removed);
  const canMove = useUser().certified && !projectId && destinations.length > 0;

  const handleCreate = () => navigation.navigate('JobEditor', {projectId});

  const handleMove = (destinationId) => {
    const destination = destinations.find(({id}) => id === destinationId);
    move(movingJob, destination);
  };

  const renderJob = (job) => (
    <JobRow
      job={job}
      onOpen={() => openJob(job.id)}
      onMenu={canEdit(job) ? () => setMenuJob(job) : null}
    />
  );

  return (
    <Page
      scroll={false}
      footer={canAdd && <Button icon="add" title={t('jobList.new')} onPress={handleCreate} />}>
      {searchable ? (
        <Toolbar>
          <SearchBar {...searchBar} />
        </Toolbar>
      ) : null}
      <List
        items={found}
        loading={!loaded}
        renderRow={renderJob}
        empty={searching ? <NoMatches /> : empty}
      />
      {menuJob ? (
        <JobMenuModal
          job={menuJob}
          onMove={canMove && setMovingJob}
          onDelete={remove}
          onClose={() => setMenuJob(null)}
        />
      ) : null}
      {movingJob ? (
        <OptionsModal
          title={t('jobList.move')}
          options={destinations.map(({id, name}) => ({value: id, label: name, icon: 'map'}))}
          onChange={handleMove}
          onClose={() => setMovingJob(null)}
        />
      ) : null}
    </Page>
  );
};

export default JobList;
