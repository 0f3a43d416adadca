import {circleDegrees} from '../../formats/raw/units.js';
import {storedMetres} from '../../survey/decimal.js';
import {toDegrees, toRadians} from '../../survey/plane.js';
import {Problem} from '../../survey/problem.js';
import {MEASURE_MS, SEARCH_MS} from './conversation.js';

const RPC = {
  ping: 0,
  startDistance: 2008,
  getPrismConstant: 2023,
  getAngles: 2107,
  getMeasurement: 2108,
  setOrientation: 2113,
  lockIn: 9013,
  turn: 9027,
  search: 9029,
  fineAim: 9037,
  powerSearch: 9052,
  setTargetType: 17021,
  getTargetType: 17022,
  setAutoAim: 18005,
  getAutoAim: 18006,
  setLock: 18007,
  getLock: 18008,
};

const MEASURE = 1;
const CLEAR = 3;
const AUTO_TILT = 1;
const DISTANCE_WAIT_MS = 15_000;
const AIM_WINDOW_RAD = 0.08;
const SEARCH_WINDOW_RAD = 0.35;
// Older instruments take ids up to 7 only.
const LAST_ID = 7;

const UNSUPPORTED = 'tsFault.unsupported';
const FAULTS = [
  ['tsFault.notLevel', 22, 1283, 1290],
  ['tsFault.unsteady', 1284],
  ['tsFault.anglesOnly', 1285, 1288, 1289],
  ['tsFault.noDistance', 1292],
  ['tsFault.busy', 13, 1293],
  ['tsFault.timeout', 6, 3077, 3108, 8704],
  ['tsFault.garbled', 3080, 3093],
  ['tsFault.noTarget', 8710, 8712],
  ['tsFault.severalTargets', 8711],
  [UNSUPPORTED, 5, 27, 3081],
];

const faultOf = (code) =>
  new Problem(FAULTS.find((fault) => fault.includes(code))?.[0] ?? 'tsFault.code', {code});

const unlessUnsupported = (answer) =>
  answer.catch((error) => {
    if (error.key === UNSUPPORTED || error.key === 'tsFault.code') return null;
    throw error;
  });

const numbersOf = ({values}, count) => {
  const numbers = values.slice(0, count).map((value) => (value.trim() ? Number(value) : NaN));
  if (numbers.length < count || !numbers.every(Number.isFinite)) {
    throw new Problem('tsFault.garbled');
  }
  return numbers;
};

const faceOf = ([hzRad, zenithRad, slopeM]) => {
  if (![hzRad, zenithRad].every((angle) => Math.abs(angle) < 6.2832)) {
    throw new Problem('tsFault.garbled');
  }
  return {
    hzDeg: circleDegrees(toDegrees(hzRad)),
    zenithDeg: circleDegrees(toDegrees(zenithRad)),
    slopeM: storedMetres(slopeM),
  };
};

/** Some models answer in metres and some in millimetres. No prism has a constant near 0.2 of either. */
const constantInMetres = ([value]) => storedMetres(Math.abs(value) < 0.2 ? value : value / 1000);

export const createGeoComDriver = ({ask}) => {
  let id = 0;

  const call = async (rpc, args = [], timeoutMs) => {
    id = (id % LAST_ID) + 1;
    const reply = new RegExp(`%R1P,(\\d+),${id}:(\\d+)([^\\r\\n]*)\\r?\\n`);
    const [raw, linkCode, code, rest] = await ask(
      `%R1Q,${rpc},${id}:${args}\r\n`,
      reply,
      timeoutMs,
    );
    const fault = Number(linkCode) || Number(code);
    if (fault) throw faultOf(fault);
    return {raw, values: rest.split(',').slice(1)};
  };

  const fineAim = () => call(RPC.fineAim, [AIM_WINDOW_RAD, AIM_WINDOW_RAD, 0], SEARCH_MS);

  return {
    discover: async () => {
      await call(RPC.ping);
      const target = await unlessUnsupported(call(RPC.getTargetType));
      const aims = Boolean(await unlessUnsupported(call(RPC.getAutoAim)));
      const lock = aims && Boolean(await unlessUnsupported(call(RPC.getLock)));
      return {
        can: {targetType: Boolean(target), turn: aims, search: aims, lock},
        reflectorless: target ? target.values[0] === '1' : null,
      };
    },

    measure: async () => {
      const constant = await unlessUnsupported(call(RPC.getPrismConstant));
      await call(RPC.startDistance, [MEASURE, AUTO_TILT], MEASURE_MS);
      const reply = await call(RPC.getMeasurement, [DISTANCE_WAIT_MS, AUTO_TILT], MEASURE_MS);
      return {
        raw: reply.raw,
        faces: [faceOf(numbersOf(reply, 3))],
        appliedConstantM: constant && constantInMetres(numbersOf(constant, 1)),
      };
    },

    readAngles: async () => {
      const reply = await call(RPC.getAngles, [AUTO_TILT]);
      return {raw: reply.raw, faces: [faceOf(numbersOf(reply, 2))]};
    },

    setCircle: async (hzDeg) => {
      await call(RPC.startDistance, [CLEAR, AUTO_TILT]);
      await call(RPC.setOrientation, [toRadians(hzDeg).toFixed(10)]);
    },

    isReflectorless: async () => (await call(RPC.getTargetType)).values[0] === '1',

    setReflectorless: (on) => call(RPC.setTargetType, [Number(on)]),

    turnTo: ({hzDeg, zenithDeg}) => {
      const angles = [hzDeg, zenithDeg].map((degrees) => toRadians(degrees).toFixed(10));
      return call(RPC.turn, [...angles, 0, 0, 0], MEASURE_MS);
    },

    search: async () => {
      await call(RPC.setAutoAim, [1]);
      const swept = await unlessUnsupported(call(RPC.powerSearch, [], SEARCH_MS));
      if (!swept) await call(RPC.search, [SEARCH_WINDOW_RAD, SEARCH_WINDOW_RAD, 0], SEARCH_MS);
      await fineAim();
    },

    aim: async () => {
      await call(RPC.setAutoAim, [1]);
      await fineAim();
    },

    setLock: async (on) => {
      await call(RPC.setLock, [Number(on)]);
      if (!on) return;
      await fineAim();
      await call(RPC.lockIn, [], MEASURE_MS);
    },
  };
};
