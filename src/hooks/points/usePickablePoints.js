import {useDeferredValue, useMemo} from 'react';
import {useServices} from '../../context/ServicesContext.jsx';
import {isCheck} from '../../survey/observations.js';
import {isPlaced} from '../../survey/plan/bounds.js';
import {roughDistance} from '../../survey/plane.js';
import {matchingPoints} from '../../utils/describePoint.js';
import {useReferencePoints} from '../exchange/useReferencePoints.js';
import {useJobPoints} from '../useJob.js';

const NEARBY_M = 50;

const nearestFirst = (points, here) => {
  if (!here) return [];
  const from = {n: Number(here.n), e: Number(here.e)};
  return points
    .map((point) => ({point, distance: roughDistance(from, point)}))
    .filter(({distance}) => distance <= NEARBY_M)
    .sort((a, b) => a.distance - b.distance)
    .map(({point}) => point);
};

export const usePickablePoints = ({query, source, filter = isPlaced}) => {
  const {live} = useServices();
  const {points: own, loaded} = useJobPoints();
  const reference = useReferencePoints();
  const typed = useDeferredValue(query);

  const offered = useMemo(() => {
    if (source === 'reference') return reference;
    const all = own.filter((point) => !isCheck(point)).concat(reference);
    return source === 'nearby' ? nearestFirst(all, live.state.getState().position) : all;
  }, [own, reference, source, live]);

  const points = useMemo(
    () => matchingPoints(offered, typed).filter(filter),
    [offered, typed, filter],
  );
  return {points, loaded};
};
