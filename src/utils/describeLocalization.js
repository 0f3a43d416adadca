import {formatFixed} from './format.js';

/** What is wrong with a computed draft, in words; null if nothing is. */
export const describeFault = (t, {fault, suspect, fit}) => {
  if (!fault) return null;
  const what = t(`localization.fault.${fault}`, {scale: formatFixed(fit.params.scale, 6)});
  return suspect ? `${what} ${t('localization.suspect', {name: suspect.name})}` : what;
};
