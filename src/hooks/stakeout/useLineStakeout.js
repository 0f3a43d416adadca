import {useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {roadInJob} from '../../survey/roads/jobRoad.js';
import {lineExtract, lineTarget} from '../../survey/stakeout/lines.js';
import {useChosenLine} from '../roads/useChosenLine.js';
import {useJob} from '../useJob.js';
import {useStaking} from './useStaking.js';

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
