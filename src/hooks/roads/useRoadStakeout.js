import {useCallback, useMemo} from 'react';
import {dec} from '../../survey/decimal.js';
import {nextRoadPeg} from '../../survey/stakeout/stakeList.js';
import {roadTarget} from '../../survey/stakeout/targets.js';
import {useStakeRecords} from '../stakeout/useStakeList.js';
import {useStaking} from '../stakeout/useStaking.js';
import {useJob} from '../useJob.js';
import {usePeg} from './usePeg.js';

const DEFAULTS = {offset: '0', withKeyPoints: true, order: 'along'};
const LANE_M = '3.5';

const sideOf = (offset) => ['left', 'centre', 'right'][Math.sign(offset) + 1];

/** Each side keeps the offset that was last used on it, and starts from the other's. */
const offsetsOf = ({left, right}) => ({
  left:
    left ??
    dec(right ?? LANE_M)
      .neg()
      .toString(),
  centre: '0',
  right:
    right ??
    dec(left ?? LANE_M)
      .abs()
      .toString(),
});

/** `0+020.000 L3.5`: a name for records, and so the same in every language. */
const pegName = (label, offset) =>
  `${label} ${Number(offset) ? `${offset < 0 ? 'L' : 'R'}${dec(offset).abs()}` : 'CL'}`;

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
