import {angleDigits, degreesOfDigits, signed} from './digits.js';

const RADIANS = Math.PI / 180;
const MOTOR_CALLS = [9013, 9027, 9029, 9037, 9052, 18005, 18006, 18007, 18008];
const GEOCOM_FAULTS = {notLevel: 1283, noDistance: 1292, anglesOnly: 1285};
const GSI_FAULTS = {notLevel: '@E158', noDistance: '@E139'};

// Neither protocol has a checksum, so that fault loses part of the reply.

export const speakGeoCom = (instrument) => {
  const {settings} = instrument;
  const values = ({hzDeg, zenithDeg}) => [hzDeg * RADIANS, zenithDeg * RADIANS];

  const queries = {
    2023: () => [0, settings.appliedMm / 1000],
    2107: () => [settings.fault === 'notLevel' ? 1283 : 0, ...values(instrument.angles())],
    2108: () => {
      const reading = instrument.measure();
      const reply = [GEOCOM_FAULTS[settings.fault] ?? 0, ...values(reading), reading.slopeM];
      return settings.fault === 'checksum' ? reply.slice(0, 3) : reply;
    },
    17022: () => [0, Number(settings.reflectorless)],
    18006: () => [0, 1],
    18008: () => [0, Number(settings.locked)],
  };

  const nothing = () => {};
  const orders = {
    0: nothing,
    2008: nothing,
    2113: (hz) => instrument.setCircle(hz / RADIANS),
    9013: instrument.aim,
    9027: (hz, zenith) => instrument.turnTo(hz / RADIANS, zenith / RADIANS),
    9029: instrument.aim,
    9037: instrument.aim,
    17021: (type) => Object.assign(settings, {reflectorless: type === 1}),
    18005: nothing,
    18007: (on) => Object.assign(settings, {locked: on === 1}),
  };

  return (request) => {
    const [, rpc, id = 0, args] = /^%R1Q,(\d+)(?:,(\d+))?:(.*)$/.exec(request) ?? [];
    if (!rpc) return '%R1P,3080,0:0\r\n';
    if (!settings.motorised && MOTOR_CALLS.includes(Number(rpc))) return `%R1P,0,${id}:5\r\n`;
    if (!queries[rpc] && !orders[rpc]) return `%R1P,3081,${id}:0\r\n`;
    orders[rpc]?.(...args.split(',').map(Number));
    return `%R1P,0,${id}:${queries[rpc]?.() ?? 0}\r\n`;
  };
};

export const speakGsi = (instrument) => {
  const {settings} = instrument;

  const answer = (request) => {
    const circle = /^PUT\/21\.\.\.4\+(\d{8}) $/.exec(request);
    if (circle) {
      instrument.setCircle(degreesOfDigits(circle[1]));
      return '?';
    }
    const [verb, mode, ...wanted] = request.split('/');
    if (verb !== 'GET') return '@W127';
    if (mode === 'M' && GSI_FAULTS[settings.fault]) return GSI_FAULTS[settings.fault];

    const measures = mode === 'M' && settings.fault !== 'anglesOnly';
    const {hzDeg, zenithDeg, slopeM} = measures ? instrument.measure() : instrument.angles();
    const unit = settings.gon ? 2 : 4;
    const words = {
      WI21: `21.32${unit}+${angleDigits(hzDeg, settings.gon, 1)} `,
      WI22: `22.32${unit}+${angleDigits(zenithDeg, settings.gon, 1)} `,
      WI31: `31..06${signed(slopeM * 1e4, 8)} `,
      WI58: `58..16${signed(settings.appliedMm * 10, 8)} `,
    };
    if (!wanted.every((name) => words[name])) return '@W127';
    const line = wanted.map((name) => words[name]).join('');
    return measures && settings.fault === 'checksum' ? line.slice(0, -3) : line;
  };

  return (request) => `${answer(request)}\r\n`;
};
