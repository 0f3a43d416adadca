import {useTranslation} from 'react-i18next';
import {useSyncState} from '../../hooks/sync/useSyncState.js';
import {syncStateOf} from '../../survey/sync/jobState.js';
import {Pill} from '../index.js';

const LOOKS = {
  local: {icon: 'phone-portrait-outline', tone: 'muted'},
  pending: {icon: 'cloud-upload-outline', tone: 'warning'},
  synced: {icon: 'cloud-done-outline', tone: 'success'},
  conflict: {icon: 'git-compare-outline', tone: 'danger'},
  rejected: {icon: 'alert-circle-outline', tone: 'danger'},
};

const JobSyncPill = ({job}) => {
  const {t} = useTranslation();
  const syncState = useSyncState(({tally}) => syncStateOf(job, tally));
  return <Pill label={t(`sync.state.${syncState}`)} {...LOOKS[syncState]} />;
};

export default JobSyncPill;
