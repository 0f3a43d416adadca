import {pickPoint} from './points.js';

const DEVICES = {'Leica GSI Online': 'Leica GSI'};

/** From the job's menu, and back to it. */
export const connectTotalStation = async (phone, protocol = 'Leica GeoCOM') => {
  await phone.tap('Instrument');
  await phone.tap('Total station', 'radio');
  await phone.choose('Protocol', new RegExp(`^${protocol}$`));
  await phone.tapRow(`Simulated ${DEVICES[protocol] ?? protocol}`);
  await phone.see('Connected');
  await phone.back();
};

/** From Station setup to the backsight step. The simulated instrument is 1.5 m high. */
export const standOn = async (phone, station, height = '1.5') => {
  await phone.tapRow('On a known point');
  await pickPoint(phone, 'Station point', station);
  await phone.fill({'Instrument height': height});
  await phone.tap('Next');
};

/** In the open sheet of a resection, with the 2 m pole on the point. */
export const measureSight = async (phone, name) => {
  await pickPoint(phone, 'Known point', name);
  await phone.fill({'Target height': '2'});
  await phone.tap('Measure');
  await phone.seeNoDialog();
};
