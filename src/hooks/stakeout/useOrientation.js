import {usePreference} from '../usePreference.js';
import {useRememberedTarget} from './useRememberedTarget.js';

const FOR_POINTS = ['north', 'travel', 'reference'];
const FOR_LINES = ['along', ...FOR_POINTS];

/** What "forward" means while staking this `kind` of target, and the choices for it. */
export const useOrientation = (kind) => {
  const choices = kind === 'point' ? FOR_POINTS : FOR_LINES;
  const [orientation, setOrientation] = usePreference(`${kind}Orientation`, choices[0]);
  const [reference, setReference] = useRememberedTarget('guidanceReference');
  return {choices, orientation, setOrientation, reference, setReference};
};
