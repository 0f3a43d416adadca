import {useMemo} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {useServices} from '../../context/ServicesContext.jsx';
import {draftIn, EMPTY_DRAFT} from '../../survey/localization/draft.js';
import {followPoints, MAX_PAIRS} from '../../survey/localization/pairs.js';
import {Problem} from '../../survey/problem.js';
import {useJob} from '../useJob.js';
import {useJobMemory} from '../usePreference.js';

/** A localization as the open job's points now stand, and whether any of them was `edited`. */
export const useFollowedLocalization = (localization) => {
  const {session} = useServices();
  const {frame} = useJob();
  const ids = localization.pairs.flatMap((pair) => [pair.gridPointId, pair.measuredPointId]);
  const points = useStore(
    session.state,
    useShallow(() => ids.map((id) => session.points.get(id)).filter(Boolean)),
  );
  return useMemo(() => {
    const kept = draftIn(frame, localization);
    const followed = followPoints(kept, (id) => points.find((point) => point.id === id));
    return {followed, edited: followed !== kept};
  }, [frame, localization, points]);
};

/** The pairs being put together for the open job. They last through a restart. */
export const useLocalizationDraft = () => {
  const {job} = useJob();
  const [saved, save] = useJobMemory('localizationDraft');
  // Once applied, a draft gives way to the job's localization, and is only there for an undo.
  const showsApplied = Boolean(job.localization) && (!saved || saved.applied);
  const source = showsApplied ? job.localization : (saved ?? EMPTY_DRAFT);
  const {followed: draft, edited} = useFollowedLocalization(source);

  const change = (fields) => save({...draft, applied: false, ...fields});

  /** A known point is in one pair at most, so a new shot on it replaces the old. */
  const addPairs = (added) => {
    const isReplaced = (pair) => added.some(({gridPointId}) => gridPointId === pair.gridPointId);
    const pairs = [...draft.pairs.filter((pair) => !isReplaced(pair)), ...added];
    if (pairs.length > MAX_PAIRS) throw new Problem('localization.tooMany', {max: MAX_PAIRS});
    return change({pairs});
  };

  return {
    draft,
    isApplied: showsApplied && !edited,
    change,
    addPairs,
    changePair: (index, fields) =>
      change({pairs: draft.pairs.map((pair, i) => (i === index ? {...pair, ...fields} : pair))}),
    removePair: (index) => change({pairs: draft.pairs.filter((_, i) => i !== index)}),
    discard: () => save(null),
  };
};
