import {useMemo} from 'react';
import {switchReader} from '../../survey/plan/scene.js';
import {usePreference} from '../usePreference.js';

const UNTOUCHED = {};

/** `isOn(item)` reads the switch of a source, layer or label part; `turn(items, on)` sets some. */
export const useLayerSwitches = () => {
  const [switches, setSwitches] = usePreference('planSwitches', UNTOUCHED);
  return useMemo(
    () => ({
      isOn: switchReader(switches),
      turn: (items, on) =>
        setSwitches({...switches, ...Object.fromEntries(items.map(({key}) => [key, on]))}),
    }),
    [switches, setSwitches],
  );
};
