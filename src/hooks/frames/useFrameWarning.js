import {useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {isOutsideControl, needsLocalization} from '../../survey/frame/index.js';
import {EMPTY_DRAFT} from '../../survey/localization/draft.js';
import {useActiveInstrument} from '../instruments/useInstruments.js';
import {useJob} from '../useJob.js';
import {useLivePosition} from '../useLivePosition.js';
import {useFollowedLocalization} from './useLocalizationDraft.js';
import {useReceiverZone} from './useReceiverZone.js';

/**
 * The most pressing fault of the job's frame where the rover stands, as `{tone, message, label,
 * route, params}`; null if there is none.
 */
export const useFrameWarning = () => {
  const {t} = useTranslation();
  const {job, frame} = useJob();
  const withGnss = useActiveInstrument() === 'gnss';
  const localizing = useRoute().name === 'MeasurePair';
  const {farOutside} = useReceiverZone(frame.crsId);
  const {edited} = useFollowedLocalization(job.localization ?? EMPTY_DRAFT);
  const outsideGeoid = useLivePosition((position) => position?.noElev === 'outsideGeoid');
  const outsideControl = useLivePosition(
    (position) => !!position && isOutsideControl(frame, position),
  );

  const warning = (key, action, route, params) => ({
    tone: 'warning',
    message: t(`frameWarning.${key}`),
    label: t(`frameWarning.${action}`),
    route,
    params,
  });

  if (!withGnss) return null;
  if (farOutside) return warning('outsideZone', 'change', 'JobEditor', {jobId: job.id});
  if (localizing) return null;
  if (needsLocalization(frame)) return warning('needsLocalization', 'localize', 'Localization');
  if (edited) return warning('outdated', 'view', 'Localization');
  if (outsideControl) return warning('outsideControl', 'view', 'Localization');
  if (outsideGeoid) return warning('outsideGeoid', 'change', 'JobEditor', {jobId: job.id});
  if (frame.geoidKind === 'none' || frame.geoid) return null;
  const [key, action] = job.geoidFileId ? ['geoidComing', 'view'] : ['geoidMissing', 'install'];
  return warning(key, action, 'Geoids', {projectId: job.projectId});
};
