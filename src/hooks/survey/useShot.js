import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {hasPosition} from '../../instruments/nmea/epoch.js';
import {needsLocalization} from '../../survey/frame/index.js';
import {isCheck} from '../../survey/observations.js';
import {Problem} from '../../survey/problem.js';
import {rulesOf} from '../../survey/rules/profiles.js';
import {exceedsPrecision, unmetRules} from '../../survey/rules/unmetRules.js';
import {describeRule} from '../../utils/describeRule.js';
import {useActiveInstrument} from '../instruments/useInstruments.js';
import {useAccess} from '../useAccess.js';
import {useAction} from '../useAction.js';
import {useJob} from '../useJob.js';
import {useJobMemory} from '../usePreference.js';
import {useStoreReading} from './useStoreReading.js';

const useInstrumentReady = () => {
  const {gnss, totalStation} = useServices();
  const hasFix = useStore(gnss.state, ({epoch}) => hasPosition(epoch));
  const isSetUp = useStore(totalStation.state, ({ready}) => ready);
  return useActiveInstrument() === 'ts' ? isSetUp : hasFix;
};

/** One shot, from the press of the button to the stored point, the same on every survey screen. */
export const useShot = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {measure, checks, receiver} = useServices();
  const dialogs = useDialogs();
  const {job, frame, deriver} = useJob();
  const {canAdd} = useAccess(job.projectId);
  const active = useActiveInstrument();
  const storeReading = useStoreReading();
  const [, setExceededAt] = useJobMemory('precisionExceededAt');
  const [waived, setWaived] = useJobMemory('waivedCheck');

  const leadToLocalization = async () => {
    const agreed = await dialogs.confirm({
      icon: 'move',
      tone: 'warning',
      title: t('frameWarning.localizeTitle'),
      message: t('frameWarning.localizeMessage'),
      confirmLabel: t('frameWarning.localize'),
    });
    if (agreed) navigation.navigate('Localization');
    return null;
  };

  const mayGoOnUnchecked = async () => {
    const due = active === 'gnss' && checks.due();
    if (!due || waived === due.occasion) return true;
    const choice = await dialogs.choose({
      icon: 'shield-checkmark',
      tone: 'warning',
      title: t('checks.dueTitle'),
      message: t(`checks.due.${due.reason}`),
      choices: [
        {value: 'skip', label: t('checks.skip'), variant: 'secondary'},
        {value: 'check', label: t('checks.now')},
      ],
    });
    if (choice === 'check') navigation.navigate('CheckShot');
    if (choice === 'skip') setWaived(due.occasion);
    return choice === 'skip';
  };

  /** A reading that meets the job's rules or that the user accepted; null if they did not. */
  const observe = async (kind = 'topo') => {
    const reading = await measure.observe(kind);
    const rules = rulesOf(job);
    const unmet = unmetRules({...reading, kind}, rules);
    if (unmet.length === 0) return reading;
    if (exceedsPrecision(reading, rules)) setExceededAt(reading.observation.endedAt);
    const accepted = await dialogs.confirm({
      icon: 'warning',
      tone: 'warning',
      dismissible: false,
      title: t('survey.belowStandard'),
      message: unmet.map((rule) => describeRule(t, rule)).join('\n'),
      confirmLabel: t('survey.storeAnyway'),
      cancelLabel: t('form.discard'),
    });
    return accepted ? reading : null;
  };

  /**
   * Measures and stores. `draft` is the point's own fields, or a function from the measured position
   * to them. `also(point)` returns further changes for the same write. Resolves to the stored point,
   * or to nothing where the user gave up or was shown an error.
   */
  const [take, busy] = useAction(async (draft, options = {}) => {
    const {kind = draft.kind, forLocalization} = options;
    if (active === 'gnss' && !receiver.state.getState().confirmed) {
      return navigation.navigate('ReceiverProfile');
    }
    if (active === 'gnss' && needsLocalization(frame) && !forLocalization) {
      return leadToLocalization();
    }
    if (kind !== 'check' && !forLocalization && !(await mayGoOnUnchecked())) return null;
    const reading = await observe(kind);
    if (!reading) return null;

    const position = deriver.position(reading.observation);
    if (position.n == null && !forLocalization) throw new Problem('survey.notPlaced');
    const fields = typeof draft === 'function' ? draft(position, reading) : draft;
    const point = await storeReading(reading, fields, options);
    if (!point) return null;
    if (isCheck(point)) navigation.navigate('CheckResult', {pointId: point.id});
    else dialogs.toast(t('survey.stored', {name: point.name}));
    return point;
  });

  const measuring = useStore(measure.state, (state) => state.measuring);
  const canMeasure = useInstrumentReady() && canAdd && !job.deleted && !busy;
  useFocusEffect(useCallback(() => measure.cancel, [measure]));

  return {take, observe, cancel: measure.cancel, measuring, canMeasure};
};
