import {useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useServices} from '../../context/ServicesContext.jsx';
import {describeRule} from '../../utils/describeRule.js';
import {useAccess} from '../useAccess.js';
import {useJob} from '../useJob.js';
import {useActiveInstrument} from '../useLivePosition.js';
import {useJobMemory} from '../usePreference.js';

const OLD_CORRECTIONS_S = 10;

const useReceiverTrouble = () => {
  const {instruments, gnss} = useServices();
  const status = useStore(instruments.gnss.state, (link) => link.status);
  const stream = useStore(gnss.state, ({epoch}) => {
    if (!epoch) return 'silent';
    if (epoch.lat == null) return 'noFix';
    return epoch.correctionAgeS > OLD_CORRECTIONS_S ? 'oldCorrections' : null;
  });
  return status === 'connected' ? stream : status;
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
  const {instruments, live} = useServices();
  const checking = useRoute().name === 'CheckShot';
  const {canAdd} = useAccess(useJob().job.projectId);
  const active = useActiveInstrument();
  const lost = useStore(instruments[active].state, ({status}) => status === 'reconnecting');
  const trouble = useReceiverTrouble();
  const due = useDueCheck();
  const unmet = useStore(live.state, (state) => state.unmet[0] && describeRule(t, state.unmet[0]));

  if (!canAdd) return {tone: 'danger', message: t('job.readOnly')};
  if (lost) return {tone: 'danger', message: t('survey.trouble.reconnecting')};
  if (active === 'ts') return null;
  if (trouble) {
    return {
      tone: 'warning',
      message: t(`survey.trouble.${trouble}`, {seconds: OLD_CORRECTIONS_S}),
      label: t(trouble === 'idle' ? 'survey.connect' : 'survey.open'),
      route: trouble === 'oldCorrections' ? 'Corrections' : 'Instrument',
    };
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
