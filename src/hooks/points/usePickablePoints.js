import {useDeferredValue, useMemo} from 'react';
import {useServices} from '../../context/ServicesContext.jsx';
import {isCheck} from '../../survey/observations.js';
import {matchingPoints} from '../../utils/describePoint.js';
import {useReferencePoints} from '../exchange/useReferencePoints.js';
import {useJobPoints} from '../useJob.js';

const NEARBY_M = 50;

const isPlaced = (point) => point.n != null;

const nearestFirst = (points, here) => {
  if (!here) return [];
  const [n, e] = [Number(here.n), Number(here.e)];
  return points
    .map((point) => ({point, distance: Math.hypot(point.n - n, point.e - e)}))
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
