import {pickPoint} from './points.js';

/** From the job's menu, and back to it. */
export const chooseProfile = async (phone, profile) => {
  await phone.tap('Averaging and rules');
  await phone.choose('Rule profile', profile);
  await phone.tap('Save');
};

/** On the Check shot screen: picks the known point if one is named, and waits for the verdict. */
export const checkOn = async (phone, {known, verdict = 'passed'} = {}) => {
  if (known) await pickPoint(phone, 'Known point', known);
  await phone.tap('Check');
  await phone.see(`The check ${verdict}`);
};
