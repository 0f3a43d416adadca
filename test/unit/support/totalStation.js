import {openPort} from '../../../dev/simulators/totalStation/index.js';
import {createInstrument} from '../../../dev/simulators/totalStation/instrument.js';
import {createWorld, displaced} from '../../../dev/simulators/world.js';
import {createTestDevice} from './device.js';

/**
 * A device with a site job open, linked to a simulated instrument that stands 1.5 m over point A at
 * N 1000, E 2000, elevation 50. The 2 m pole starts on point B, 100 m to the north.
 */
export const createStationDevice = async (protocol = 'geocom', settings = {}) => {
  const world = createWorld();
  world.place({lat: 0, lon: 0, h: 0});
  const instrument = createInstrument(world);
  Object.assign(instrument.settings, settings);
  const link = {};
  const open = async (_device, {onData, onClose}) => {
    link.drop = onClose;
    const receive = openPort(instrument, protocol.replace('Motorised', ''), onData);
    return {write: async (bytes) => receive(bytes), close: () => {}};
  };

  const device = await createTestDevice({platform: {links: {classic: open}}});
  const {jobs, session, points, store, prefs, instruments, totalStation} = device;
  const job = await jobs.create({projectId: null, name: 'Yard', crsId: 'SITE'});
  await session.open(job.id);
  await session.whenLoaded();
  await prefs.set({tsProtocol: protocol});
  if (protocol !== 'keyed') {
    await instruments.ts.connect({id: 't', name: 'TS', transport: 'classic'});
  }

  const keyIn = async (name, n) => {
    const create = points.prepare({name, ...points.keyedReading({n, e: '2000', elev: '50'})});
    await store.commit([{collection: 'points', create}]);
    return {name, pointId: create.id};
  };
  const [a, b] = [await keyIn('A', '1000'), await keyIn('B', '1100')];
  const movePole = (step) => world.place(displaced(instrument.settings.mark, step));
  movePole({north: 100});

  const prompts = [];
  const answers = {confirm: ({faces}) => faces[0]};
  totalStation.state.subscribe(({prompt}, before) => {
    if (!prompt || prompt === before.prompt) return;
    prompts.push(prompt);
    if (answers[prompt.kind]) Promise.resolve(answers[prompt.kind](prompt)).then(prompt.answer);
  });

  const setUp = async () => {
    const sight = {...(await totalStation.read({targetHeightM: '2'})), target: b, use: 'all'};
    const fields = {name: 'A', method: 'known', station: a, instrumentHeightM: '1.5'};
    return totalStation.startSetup({...fields, sights: [sight]});
  };

  const shoot = async (options) => {
    const reading = await totalStation.observe({targetHeightM: '2', ...options});
    return {reading, ...session.state.getState().deriver.position(reading.observation)};
  };

  return {...device, job, instrument, link, prompts, answers, a, b, movePole, setUp, shoot};
};

export const expectNear = (position, wanted, toleranceM = 0.001) => {
  const isNear = ([axis, value]) =>
    position[axis] != null && Math.abs(position[axis] - value) <= toleranceM;
  const misses = Object.entries(wanted).filter((entry) => !isNear(entry));
  expect(misses.map(([axis, value]) => `${axis} is ${position[axis]}, not ${value}`)).toEqual([]);
};
