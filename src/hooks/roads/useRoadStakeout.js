import {useCallback, useMemo} from 'react';
import {dec} from '../../survey/decimal.js';
import {nextRoadPeg} from '../../survey/stakeout/stakeList.js';
import {roadTarget} from '../../survey/stakeout/targets.js';
import {useStakeRecords} from '../stakeout/useStakeRecords.js';
import {useStaking} from '../stakeout/useStaking.js';
import {useJob} from '../useJob.js';
import {usePeg} from './usePeg.js';

const DEFAULTS = {offset: '0', withKeyPoints: true, order: 'along'};
const LANE_M = '3.5';

const sideOf = (offset) => {
  if (offset < 0) return 'left';
  return offset > 0 ? 'right' : 'centre';
};

const toLeft = (offset) => dec(offset).neg().toString();
const toRight = (offset) => dec(offset).abs().toString();

/** Each side keeps the offset that was last used on it, and starts from the other's. */
const offsetsOf = ({left, right}) => ({
  left: left ?? toLeft(right ?? LANE_M),
  centre: '0',
  right: right ?? toRight(left ?? LANE_M),
});

/** `0+020.000 L3.5`: a name for records, and so the same in every language. */
const pegName = (label, offset) => {
  if (!Number(offset)) return `${label} CL`;
  return `${label} ${offset < 0 ? 'L' : 'R'}${dec(offset).abs()}`;
};

export const useRoadStakeout = (alignment) => {
  const {frame} = useJob();
  const peg = usePeg('road', alignment, DEFAULTS);
  const {staked} = useStakeRecords();
  const {station, offset, order, spacing} = peg;
  const offsets = offsetsOf(peg);
  const pointName = pegName(peg.labelOf(station), offset);

  const target = useMemo(
    () => roadTarget(frame, alignment, {station, offset, name: `${alignment.name} ${pointName}`}),
    [frame, alignment, station, offset, pointName],
  );
  const staking = useStaking({
    kind: 'road',
    targetKey: target.id,
    pointName,
    code: peg.keyPoint ?? '',
    aim: useCallback(() => target, [target]),
  });

  const next =
    staking.result &&
    nextRoadPeg(alignment, peg, {order, spacing, staked, offsets: Object.values(offsets)});
  const change = (changes) =>
    peg.change({
      ...changes,
      ...(Number(changes.offset) && {[sideOf(changes.offset)]: changes.offset}),
    });

  return {
    peg: {...peg, change},
    target: target.n == null ? null : target,
    done: staked.has(target.id),
    staking,
    side: sideOf(offset),
    offsets,
    next: next && {
      name: pegName(peg.labelOf(next.station), next.offset),
      go: () => peg.change(next),
    },
  };
};
