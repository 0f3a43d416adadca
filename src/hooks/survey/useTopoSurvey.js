import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {shiftFor} from '../../survey/offsetShot.js';
import {useCoding} from '../codes/useCoding.js';
import {useAction} from '../useAction.js';
import {useJob, useJobPoint} from '../useJob.js';
import {useJobMemory} from '../usePreference.js';
import {usePointName} from './usePointName.js';
import {useShot} from './useShot.js';

const UNDO_DEPTH = 20;
const NONE = [];

export const useTopoSurvey = () => {
  const {t} = useTranslation();
  const {points} = useServices();
  const {toastWithUndo} = useDialogs();
  const {deriver} = useJob();
  const shot = useShot();
  const series = usePointName();
  const coding = useCoding();
  const [offset, setOffset] = useState(null);
  const [recentIds, setRecentIds] = useJobMemory('recentShots', NONE);
  const last = useJobPoint(recentIds[0]);

  const offsetFields = (position, {observation}) => ({
    shift: shiftFor(offset, {
      position,
      previous: last && deriver.position(last.observation),
      referenceAzimuthRad: deriver.referenceAzimuth(observation),
    }),
  });

  const [measure, busy] = useAction(async (code = coding.code) => {
    coding.setCode(code);
    const name = series.name.trim();
    const point = await shot.take((...measured) => ({
      name,
      ...coding.fieldsFor(code),
      ...(offset && offsetFields(...measured)),
    }));
    if (!point) return;
    setOffset(null);
    coding.afterShot(point);
    // Undo deletes, so it is not for a point that existed before this shot.
    if (point.createdAt === point.updatedAt) {
      setRecentIds([point.id, ...recentIds].slice(0, UNDO_DEPTH));
    } else {
      setRecentIds(NONE);
    }
    await series.advancePast(point);
  });

  const redo = async (point, ids) => {
    await points.restore(point);
    setRecentIds(ids);
    coding.setCycle(coding.cycle);
    await series.advancePast(point);
  };

  const [undo] = useAction(async () => {
    await points.remove(last);
    setRecentIds(recentIds.slice(1));
    series.setName(last.name);
    coding.afterUndo(last);
    const restore = () => redo(last, recentIds);
    toastWithUndo(t('point.deleted', {name: last.name}), restore, t('point.restore'));
  });

  // The next tap must wait until the name has moved on.
  const ready = {...shot, canMeasure: shot.canMeasure && !busy};
  return {shot: ready, series, coding, offset, setOffset, last, measure, undo};
};
