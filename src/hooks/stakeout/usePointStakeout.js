import {useCallback, useEffect, useEffectEvent, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {nearestTarget} from '../../survey/stakeout/targets.js';
import {describePlace} from '../../utils/describePoint.js';
import {useRememberedTarget} from './useRememberedTarget.js';
import {useStakeList} from './useStakeList.js';
import {useStaking} from './useStaking.js';

/** `params` are the route's, which may hand over a `target`. */
export const usePointStakeout = (params) => {
  const {t} = useTranslation();
  const {live} = useServices();
  const {confirm} = useDialogs();
  const [target, setTarget] = useRememberedTarget('stakeTarget');
  const {open} = useStakeList();

  const takeGiven = useEffectEvent(() => setTarget(params.target));
  useEffect(() => {
    if (params?.target) takeGiven();
  }, [params]);

  const staking = useStaking({
    kind: 'point',
    targetKey: target?.id,
    pointName: target?.name,
    code: target?.code,
    aim: useCallback(() => target, [target]),
  });

  const stakedAt = staking.result?.point;
  const next = useMemo(
    () =>
      stakedAt &&
      nearestTarget(
        open.filter(({id}) => id !== target?.id),
        stakedAt,
      ),
    [stakedAt, open, target],
  );

  const takeNearest = () => {
    const {position} = live.state.getState();
    setTarget(position ? nearestTarget(open, position) : open[0]);
  };

  // A sleeve can touch the plan, so a tap never replaces a target unasked.
  const handlePick = async (hit) => {
    const picked = hit.point ?? {...hit, name: hit.name || t('stake.vertex')};
    const question = {
      icon: 'flag',
      title: t('stake.switchTitle', {name: picked.name}),
      message: describePlace(t, picked),
      confirmLabel: t('stake.guideMe'),
    };
    if (staking.busy || hit.type === 'entity') return;
    if (!target || staking.result || (await confirm(question))) setTarget(picked);
  };

  return {target, setTarget, staking, next, hasOpen: open.length > 0, takeNearest, handlePick};
};
