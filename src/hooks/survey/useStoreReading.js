import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {differencesFrom} from '../../survey/checks/checkShot.js';
import {checkAgainst} from '../../survey/checks/evaluateCheck.js';
import {canRepeat, canReplace, isCheck, observationsOf} from '../../survey/observations.js';
import {MAX_NAME} from '../../survey/records/points.js';
import {describeError} from '../../utils/describeError.js';
import {formatMetres} from '../../utils/format.js';
import {useAccess} from '../useAccess.js';
import {useJob} from '../useJob.js';

/**
 * Returns `store(reading, draft, {also, repeat, replace})`, which settles a name that is taken and
 * resolves to the stored point, or to null if the user gives the reading up. A reading on the same
 * spot needs no question where it was meant to `repeat` that point or to `replace` a given one.
 */
export const useStoreReading = () => {
  const {t} = useTranslation();
  const {points, measure} = useServices();
  const dialogs = useDialogs();
  const {job, frame, deriver} = useJob();
  const {canEdit} = useAccess(job.projectId);

  // A setup cannot place a point that it stands on or is oriented by.
  const canChange = (existing, {observation: {setupId}}) =>
    canEdit(existing) && !(setupId && deriver.setups.restsOn(setupId, existing.id));

  const askAboutDuplicate = (existing, fresh, plainShot) => {
    const placed = existing.n != null && fresh.n != null;
    const measured = plainShot && placed && fresh.solution !== 'keyed';
    const offered = {
      rename: true,
      check: measured,
      repeat: plainShot && canChange(existing, fresh) && canRepeat(existing, fresh),
      overwrite: canChange(existing, fresh),
      cancel: true,
    };
    const variants = {rename: 'primary', overwrite: 'danger', cancel: 'secondary'};
    const {distance, dH} = placed ? differencesFrom(existing, fresh) : {};
    const sessions = observationsOf(existing).length;
    const sentences = [
      distance && t('duplicate.apart', {distance: formatMetres(distance)}),
      dH && t('duplicate.heightApart', {dH: formatMetres(dH.abs())}),
      offered.overwrite && sessions > 1 && t('duplicate.sessions', {sessions}),
      !canEdit(existing) && t('duplicate.teammate'),
    ];
    return dialogs.choose({
      icon: 'copy',
      tone: 'warning',
      dismissible: false,
      title: t('duplicate.title', {name: existing.name}),
      message: sentences.filter(Boolean).join(' '),
      choices: Object.keys(offered)
        .filter((value) => offered[value])
        .map((value) => ({
          value,
          label: t(`duplicate.${value}`),
          variant: variants[value] ?? 'tinted',
        })),
    });
  };

  const askForName = async (taken) =>
    dialogs.prompt({
      title: t('duplicate.rename'),
      label: t('point.newName'),
      initialText: await points.freeName(job.id, taken),
      maxLength: MAX_NAME,
      confirmLabel: t('survey.store'),
    });

  const settleAndStore = async (reading, draft, {also, repeat, replace} = {}) => {
    const taken = replace ?? (isCheck(draft) ? null : await points.named(job.id, draft.name));
    if (!taken) return measure.storeNew(reading, draft, also);

    const existing = deriver.derive(taken);
    const fresh = points.prepare({...reading, ...draft});
    const meant =
      (repeat && canRepeat(existing, fresh) && 'repeat') ||
      (replace && !existing.repeats && canReplace(existing, fresh) && 'overwrite');
    const choice =
      (canChange(existing, fresh) && meant) ||
      (await askAboutDuplicate(existing, fresh, !also && !replace && !draft.section));
    switch (choice) {
      case 'rename': {
        const name = (await askForName(draft.name)) ?? draft.name;
        return settleAndStore(reading, {...draft, name}, {also});
      }
      case 'check': {
        const {name, shift = null} = draft;
        const check = checkAgainst(existing, frame);
        return measure.storeNew(reading, {name, shift, kind: 'check', check});
      }
      case 'repeat':
        return measure.addObservation(existing, reading, repeat && {kind: draft.kind});
      case 'overwrite':
        return measure.overwrite(existing, reading, draft, also);
      default:
        return null;
    }
  };

  // A write that fails, as on a full disk, keeps the reading for as long as the user retries.
  const store = (...shot) =>
    settleAndStore(...shot).catch(async (error) => {
      const again = await dialogs.confirm({
        icon: 'alert-circle',
        tone: 'warning',
        dismissible: false,
        title: t('survey.notStored'),
        message: describeError(t, error),
        confirmLabel: t('common.retry'),
        cancelLabel: t('form.discard'),
      });
      return again ? store(...shot) : null;
    });

  return store;
};
