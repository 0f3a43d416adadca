import {serveLoopback} from '../loopback.js';
import {createInstrument} from './instrument.js';
import {speakGeoCom, speakGsi} from './leica.js';
import {speakSokkia} from './sokkia.js';
import {speakTopcon} from './topcon.js';

const MAKES = {
  geocom: {name: 'Simulated Leica GeoCOM', speak: speakGeoCom},
  gsi: {name: 'Simulated Leica GSI', speak: speakGsi},
  sokkia: {name: 'Simulated Sokkia SET', speak: speakSokkia},
  topcon: {name: 'Simulated Topcon GTS', speak: speakTopcon},
};

const MAX_REQUEST = 256;

/** A serial port of the instrument: takes the bytes that arrive, and gives `reply` its answers. */
export const openPort = (instrument, protocol, reply) => {
  const answer = MAKES[protocol].speak(instrument);
  let unfinished = '';
  return (bytes) => {
    const requests = (unfinished + Buffer.from(bytes).toString('latin1')).split(/[\r\n]/);
    unfinished = requests.pop().slice(-MAX_REQUEST);
    if (instrument.settings.fault === 'silent') return;
    for (const request of requests.filter(Boolean)) reply(Buffer.from(answer(request), 'latin1'));
  };
};

export const startTotalStations = async (world) => {
  const instrument = createInstrument(world);
  const serve = (protocol) =>
    serveLoopback((socket) => {
      const receive = openPort(instrument, protocol, (bytes) => socket.write(bytes));
      socket.on('data', receive);
    });
  const servers = await Promise.all(Object.keys(MAKES).map(serve));

  const set = (changes) => {
    Object.assign(instrument.settings, changes);
    instrument.aim();
  };

  return {
    devices: Object.entries(MAKES).map(([protocol, {name}], i) => ({
      id: `total-station-${protocol}`,
      name,
      port: servers[i].port,
    })),
    controls: {
      set,
      /** Stands the instrument over the spot where the pole is now. */
      standAtPole: () => set({mark: world.tip()}),
      status: () => ({...instrument.settings, display: instrument.display()}),
    },
    stop: () => Promise.all(servers.map((server) => server.stop())),
  };
};
