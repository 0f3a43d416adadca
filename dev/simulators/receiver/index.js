import {Buffer} from 'node:buffer';
import {serveLoopback} from '../loopback.js';
import {createInputSorter} from '../rtcm.js';
import {displaced} from '../world.js';
import {burstsOf} from './replay.js';
import {epochText} from './sentences.js';

const FIXES = {
  fixed: {quality: 4, mode: 'R', hPrecM: 0.01, vPrecM: 0.015, ageS: 1},
  float: {quality: 5, mode: 'F', hPrecM: 0.25, vPrecM: 0.4, ageS: 1},
  dgps: {quality: 2, mode: 'D', hPrecM: 0.6, vPrecM: 1, ageS: 1},
  single: {quality: 1, mode: 'A', hPrecM: 1.5, vPrecM: 2.5, ageS: null},
  none: {quality: 0, mode: 'N', hPrecM: 0, vPrecM: 0},
};

const DEFAULTS = {
  // A key of FIXES, or `auto` to fix only while corrections arrive.
  fix: 'fixed',
  rateHz: 10,
  // How many seconds of GNSS time pass in one real second.
  timeScale: 1,
  noise: false,
  antennaOffsetM: 0,
  satellites: 19,
  pdop: 1.4,
  gst: true,
  // Null gives the usual value for the fix.
  hPrecM: null,
  vPrecM: null,
  correctionAgeS: null,
  // Silent keeps the link and sends nothing. Out of range drops it and lets nobody in.
  silent: false,
  inRange: true,
};

const COAST_S = 30;
const UBX_ACCEPTED = Buffer.from('b56205010200068a98c1', 'hex');

/** Park and Miller's generator, so that the noise is the same on every run. */
const createNoise = () => {
  let seed = 1;
  return (sigma) => {
    seed = (seed * 48_271) % 2_147_483_647;
    return sigma * (seed / 2_147_483_647 - 0.5);
  };
};

/** An RTK rover on top of the world's pole, speaking NMEA and taking RTCM on a TCP port. */
export const startReceiver = async (world, port) => {
  const settings = {...DEFAULTS};
  const received = {frames: 0, damagedFrames: 0, commands: []};
  const scatter = createNoise();
  let correctedAt = -Infinity;
  let replay = null;
  let timeMs = 0;
  let timer;

  const server = await serveLoopback((socket) => {
    if (!settings.inRange) return socket.destroy();
    const sort = createInputSorter({
      frame: () => {
        received.frames += 1;
        correctedAt = Date.now();
      },
      damaged: () => (received.damagedFrames += 1),
      ubx: () => socket.write(UBX_ACCEPTED),
      line: (command) => received.commands.push(command),
    });
    return socket.on('data', sort);
  }, port);

  const solution = () => {
    if (settings.fix !== 'auto') return FIXES[settings.fix];
    const ageS = (Date.now() - correctedAt) / 1000;
    return ageS < COAST_S ? {...FIXES.fixed, ageS} : FIXES.single;
  };

  const observe = () => {
    const usual = solution();
    const hPrecM = settings.hPrecM ?? usual.hPrecM;
    const vPrecM = settings.vPrecM ?? usual.vPrecM;
    const error = (sigma) => (settings.noise ? scatter(sigma) : 0);
    const up = world.poleHeightM() + settings.antennaOffsetM + error(vPrecM);
    const antenna = displaced(world.tip(), {north: error(hPrecM), east: error(hPrecM), up});
    const {satellites, pdop} = settings;
    const ageS = settings.correctionAgeS ?? usual.ageS;
    return {...usual, ...antenna, timeMs, hPrecM, vPrecM, ageS, satellites, pdop, hdop: pdop / 2};
  };

  const nextEpoch = () => {
    const periodMs = 1000 / settings.rateHz;
    const lastSecond = Math.floor(timeMs / 1000);
    const onTheClock = Math.floor(Date.now() / periodMs) * periodMs;
    timeMs = Math.max(timeMs + periodMs * settings.timeScale, onTheClock);
    const withSky = Math.floor(timeMs / 1000) !== lastSecond;
    return epochText(observe(), {withSky, withGst: settings.gst});
  };

  const nextBurst = () => {
    replay.index = (replay.index + 1) % replay.bursts.length;
    return replay.bursts[replay.index];
  };

  const tick = () => {
    timer = setTimeout(tick, 1000 / settings.rateHz);
    if (settings.silent) return;
    const output = replay ? nextBurst() : nextEpoch();
    server.sockets.forEach((socket) => socket.write(output));
  };
  tick();

  return {
    port: server.port,
    set: (changes) => {
      Object.assign(settings, changes);
      if (!settings.inRange) server.dropAll();
    },
    dropLink: server.dropAll,
    /**
     * Sends a log's own bytes round and round, an epoch a tick, so that averaging as many epochs as
     * it has takes each exactly once. Null returns to the world.
     */
    replay: (log) => {
      replay = log && {bursts: burstsOf(log), index: -1};
    },
    status: () => ({
      ...settings,
      ...received,
      port: server.port,
      clients: server.sockets.size,
      replayEpochs: replay?.bursts.length ?? null,
    }),
    stop: () => {
      clearTimeout(timer);
      return server.stop();
    },
  };
};
