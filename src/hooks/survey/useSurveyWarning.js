import {useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useServices} from '../../context/ServicesContext.jsx';
import {hasOldCorrections, MAX_CORRECTION_AGE_S} from '../../instruments/gnss/warnings.js';
import {hasPosition} from '../../instruments/nmea/epoch.js';
import {describeRule} from '../../utils/describeRule.js';
import {
  useActiveInstrument,
  useEpoch,
  useLinkState,
  useReceiver,
} from '../instruments/useInstruments.js';
import {useAccess} from '../useAccess.js';
import {useJob} from '../useJob.js';
import {useJobMemory} from '../usePreference.js';

const troubleWith = (epoch) => {
  if (!epoch) return 'silent';
  if (!hasPosition(epoch)) return 'noFix';
  return hasOldCorrections(epoch) ? 'oldCorrections' : null;
};

const useDueCheck = () => {
  const {checks, corrections, session} = useServices();
  useStore(corrections.state, ({streamId}) => streamId);
  useJobMemory('precisionExceededAt');
  return useStore(session.state, () => checks.due()?.reason);
};

/** The most pressing thing between the user and a good shot, and the route that mends it. */
export const useSurveyWarning = () => {
  const {t} = useTranslation();
  const {live} = useServices();
  const checking = useRoute().name === 'CheckShot';
  const {job} = useJob();
  const {canAdd} = useAccess(job.projectId);
  const {confirmed} = useReceiver();
  const active = useActiveInstrument();
  const {status} = useLinkState(active);
  const streamTrouble = useEpoch(troubleWith);
  const trouble = status === 'connected' ? streamTrouble : status;
  const due = useDueCheck();
  const unmet = useStore(live.state, (state) => state.unmet[0] && describeRule(t, state.unmet[0]));

  if (!canAdd) return {tone: 'danger', message: t('job.readOnly')};
  if (job.deleted) return {tone: 'danger', message: t('job.deleted')};
  if (status === 'reconnecting') return {tone: 'danger', message: t('survey.trouble.reconnecting')};
  if (active === 'ts') return null;
  if (trouble) {
    return {
      tone: 'warning',
      message: t(`survey.trouble.${trouble}`, {seconds: MAX_CORRECTION_AGE_S}),
      label: t(trouble === 'idle' ? 'survey.connect' : 'survey.open'),
      route: trouble === 'oldCorrections' ? 'Corrections' : 'Instrument',
    };
  }
  if (!confirmed) {
    const message = t('receiver.unconfirmed');
    return {tone: 'warning', message, label: t('survey.open'), route: 'ReceiverProfile'};
  }
  if (unmet) return {tone: 'warning', message: unmet};
  if (!due || checking) return null;
  return {
    tone: 'info',
    message: t(`checks.due.${due}`),
    label: t('checks.now'),
    route: 'CheckShot',
  };
};
