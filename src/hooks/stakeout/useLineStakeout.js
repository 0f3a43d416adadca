import {useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {roadInJob} from '../../survey/roads/jobRoad.js';
import {lineBetween, lineExtract, lineTarget} from '../../survey/stakeout/lines.js';
import {useDrawnLine} from '../roads/useDrawnLine.js';
import {useJob} from '../useJob.js';
import {useRememberedTarget} from './useRememberedTarget.js';
import {useStaking} from './useStaking.js';

/** An entity of a drawing, or else the line between two points, which follows them if they move. */
const useChosenLine = () => {
  const {frame} = useJob();
  const drawn = useDrawnLine();
  const [from, setFrom] = useRememberedTarget('lineFrom');
  const [to, setTo] = useRememberedTarget('lineTo');
  const between = useMemo(() => lineBetween(frame, from, to), [frame, from, to]);
  const setEnds = (first, second) => Promise.all([setFrom(first), setTo(second)]);
  return {
    line: drawn.line ?? between,
    takePoints: (first, second) => {
      drawn.clear();
      return setEnds(first, second);
    },
    takeEntity: (entity) => Promise.all([drawn.take(entity), setEnds(null, null)]),
    reverse: drawn.line ? drawn.reverse : () => setEnds(to, from),
  };
};

/** `offset` is that of the parallel line to stake. */
export const useLineStakeout = (offset) => {
  const {t} = useTranslation();
  const {confirm} = useDialogs();
  const {frame} = useJob();
  const {line, takePoints, takeEntity, reverse} = useChosenLine();

  const aim = useCallback(
    (position) => {
      const target = line && lineTarget(frame, line, offset, position);
      return target && {...target, name: line.name};
    },
    [frame, line, offset],
  );
  const staking = useStaking({
    kind: 'line',
    targetKey: useMemo(() => ({line, offset}), [line, offset]),
    pointName: line?.name,
    aim,
    lineAt: ({onLine}) => lineExtract(line, onLine.station, offset),
  });

  const handlePick = async ({entity}) => {
    if (!entity || staking.busy) return;
    const title = t('stake.switchTitle', {name: entity.layer});
    if (!line || (await confirm({icon: 'analytics', title, confirmLabel: t('stake.guideMe')}))) {
      takeEntity(entity);
    }
  };

  const start = useMemo(
    () => line && roadInJob(frame, line).place(0, offset),
    [frame, line, offset],
  );
  return {line, start, takePoints, reverse, staking, handlePick};
};
