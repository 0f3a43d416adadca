import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext.jsx';
import {currentStake} from '../../survey/stakeout/stakes.js';
import {spokenHeight} from '../../utils/describeStake.js';
import {useShot} from '../survey/useShot.js';
import {useAction} from '../useAction.js';
import {useGuide} from './useGuide.js';
import {useSpeech} from './useSpeech.js';
import {useStakeContext} from './useStakeContext.js';

/**
 * Guidance to `aim(position)`, and the Stake button. `result` is the last stake, held for writing
 * on the peg until `targetKey` changes or `resume` is called. `lineAt(target)` gives the stretch of
 * a line that its stake record keeps.
 */
export const useStaking = ({kind, targetKey, pointName, code = '', aim, lineAt}) => {
  const {t} = useTranslation();
  const {stakeout} = useServices();
  const say = useSpeech();
  const shot = useShot();
  const context = useStakeContext();
  const [held, setHeld] = useState(null);
  if (held && held.targetKey !== targetKey) setHeld(null);

  const [stake, busy] = useAction(async () => {
    let record;
    const also = (point) => {
      const target = aim(point);
      const change = stakeout.stakeChange({kind, target, line: lineAt?.(target)}, point);
      record = change.create;
      return [change];
    };
    const name = await stakeout.stakedName(pointName);
    if (!(await shot.take({name, code, kind: 'staked'}, {also}))) return;
    setHeld({targetKey, record});
    if (record.dH != null) say(spokenHeight(t, record.dH));
  });

  const result = held && currentStake(held.record, context);
  const guide = useGuide(kind, aim, {quiet: busy || Boolean(result)});
  return {kind, guide, shot, stake, busy, result, resume: () => setHeld(null)};
};
