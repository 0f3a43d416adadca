// A first shot on the release bundle: React Native's own components and the real adapters, which
// the browser preview never runs.
import assert from 'node:assert/strict';
import {RECEIVER} from './nativeModules.js';
import {startPhone} from './phone.js';
import {SYSTEM_BARS} from './views.js';

const KEYBOARD = 250;
// 37.5665°N 126.978°E in the central belt, by PROJ.
const STORED = 'N 551885.031 E 198056.367 h 60.000';

const account = {uid: 'crew-a', displayName: 'Crew A', emailVerified: true, certified: true};
const phone = startPhone(process.argv[2], {'device/preferences': JSON.stringify({account})});
const {device, views, emit, input, see, tap, until} = phone;

const type = async (label, text) =>
  views.send(await input(label), 'topChange', {text, eventCount: 1});
const back = () => emit('hardwareBackPress', {});

const sentence = (body) => {
  const checksum = Buffer.from(body).reduce((sum, byte) => sum ^ byte);
  return `$${body}*${checksum.toString(16).toUpperCase().padStart(2, '0')}\r\n`;
};

const sendEpoch = () => {
  const time = new Date().toISOString().slice(11, 22).replaceAll(':', '');
  const sentences = [
    `GNGGA,${time},3733.99,N,12658.68,E,4,19,0.7,40.0,M,22.0,M,1.0,0002`,
    `GNGST,${time},0.01,0.01,0.01,0,0.008,0.008,0.012`,
  ];
  emit(`DEVICE_READ@${RECEIVER.address}`, {data: btoa(sentences.map(sentence).join(''))});
};

const STEPS = {
  'a project and a job are made offline': async () => {
    await tap('New project');
    await type('Project name', 'Riverside');
    await tap('Coordinate system: Choose');
    await type('Search', 'Korea TM Central');
    await tap('Korea TM Central Belt');
    await tap('Create');
    await tap('Riverside');
    await tap('New job');
    await type('Job name', 'Day 1');
    await tap('Save');
  },

  'a Bluetooth receiver starts the foreground service': async () => {
    await tap('Instrument');
    await tap(RECEIVER.name);
    await until('the service', () => device.inForeground);
    await type('Antenna offset', '0');
    await tap('Save');
    await see('Connected');
    back();
  },

  'Measure can be pressed once there is a fix': async () => {
    await tap('Topo survey');
    await see('Measure');
    setInterval(sendEpoch, 100);
    await tap('Measure');
    await see('Stored P1');
  },

  'a box that is being typed in does not select its text again': async () => {
    views.send(await input('Pole (m)'), 'topFocus');
    assert.equal((await input('Pole (m)')).props.selectTextOnFocus, false);
  },

  'the screen, and a sheet opened after it, stay above the keyboard': async () => {
    emit('keyboardDidShow', {endCoordinates: {height: KEYBOARD}});
    await tap('More');
    await see('Check shot');
    const clear = ({props}) => props.paddingBottom === KEYBOARD + SYSTEM_BARS.bottom;
    assert.equal(views.all().filter(clear).length, 2);
    emit('keyboardDidHide');
  },

  'the display stays on from one survey screen to the next, and no longer': async () => {
    await tap('Check shot');
    await see('Known point');
    assert.equal(device.awake, true);
    back();
    await see('Measure');
    back();
    await until('the display to be let go', () => !device.awake);
  },

  'the link and the shot outlive the activity': async () => {
    device.inForeground = false;
    phone.recreateActivity();
    await until('the service', () => device.inForeground);
    await tap('Riverside');
    await tap('Day 1');
    await tap('Points');
    await see(STORED);
  },
};

for (const [name, step] of Object.entries(STEPS)) {
  console.error(name);
  await step();
}
console.log(`${Object.keys(STEPS).length} steps passed`);
process.exit(0);
