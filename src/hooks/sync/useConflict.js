import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {Problem} from '../../survey/problem.js';
import {useAccess} from '../useAccess.js';
import {useAction} from '../useAction.js';
import {useStoreQuery} from '../useStoreQuery.js';
import {useDeriver} from './useDeriver.js';

/** Both versions of a record in conflict; a point's are derived in the job's present frame. */
export const useConflict = (collection, id) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {sync} = useServices();
  const {toast} = useDialogs();
  const row = useStoreQuery(['conflict', id], () => sync.conflictOf(collection, id));
  const isPoint = collection === 'points';
  const deriver = useDeriver(isPoint ? row?.record.jobId : null);
  const {canEdit} = useAccess(row?.record.projectId);

  const [keep, busy] = useAction(async (decide) => {
    await decide([row]);
    if (await sync.conflictOf(collection, id)) throw new Problem('conflict.changedAgain');
    navigation.goBack();
    toast(t('conflict.settled'));
  });

  if (row === null) return {settled: true};
  if (!row || (isPoint && !deriver)) return {};
  const shown = (version) => (isPoint ? {...version, ...deriver.results(version)} : version);
  return {
    mine: shown(row.record),
    theirs: shown(row.server),
    busy,
    canKeepMine: canEdit(row.record),
    keepMine: () => keep(sync.keepMine),
    keepTheirs: () => keep(sync.keepTheirs),
  };
};
