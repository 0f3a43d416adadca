import {pickPoint} from './points.js';

/** A GRAVSOFT grid on which the geoid is `undulationM` everywhere from 37.5° to 37.6°N. */
export const flatGeoid = (name, undulationM) => ({
  name,
  content: `37.5 37.6 126.9 127.1 0.1 0.1\n${`${undulationM} `.repeat(6)}\n`,
});

/** Presses `button`, picks the file and saves it. */
export const installGeoid = async (phone, button, file) => {
  await phone.pickFile(button, file);
  await phone.see('Save this geoid?');
  await phone.tap('Save');
  await phone.seeNoDialog();
};

/** From Localization, and back to it. Each is `[known point's name, where the pole stands]`. */
export const measurePairs = async (phone, pairs, crsId) => {
  await phone.tap('Add pair');
  await phone.tapRow('Measure on the spot');
  for (const [name, position] of pairs) {
    await phone.standAt(position, crsId);
    await pickPoint(phone, 'Known point', name);
    await phone.tap('Measure');
    await phone.control('button', 'Known point: Choose').waitFor();
  }
  await phone.tap('Done');
};
