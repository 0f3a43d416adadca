import {latin1ToBytes} from '../../formats/bytes.js';
import {UBLOX_PORTS, ubloxRoverFrame} from './ubx.js';

const SKY_PERIOD_S = 5;

export const RATES_HZ = [1, 5, 10];

/** Each sentence that the app reads, with the seconds between two of them. */
const periods = (rateHz) =>
  Object.entries({GGA: 1 / rateHz, GST: 1, GSA: 1, RMC: 1, GSV: SKY_PERIOD_S});

const lines = (ending, write) => (profile) =>
  write(profile).map((line) => latin1ToBytes(line + ending));

/**
 * How to make each maker's receiver a rover that sends what the app reads. Nothing is saved in
 * the receiver, so its own settings return when it restarts. `accepted` and `refused` match its
 * replies, and `ports` are those that its radio may be wired to.
 */
export const COMMAND_SETS = {
  none: {build: () => []},
  ublox: {
    ports: UBLOX_PORTS,
    build: (profile) => [ubloxRoverFrame({...profile, skyPeriodS: SKY_PERIOD_S})],
    accepted: (reply) => reply.includes('\xb5\x62\x05\x01\x02\x00\x06\x8a'),
    refused: (reply) => reply.includes('\xb5\x62\x05\x00\x02\x00\x06\x8a'),
  },
  unicore: {
    ports: ['COM1', 'COM2', 'COM3'],
    build: lines('\r\n', ({port, rateHz, elevationMaskDeg}) => [
      'MODE ROVER SURVEY',
      `MASK ${elevationMaskDeg}`,
      ...periods(rateHz).map(([type, period]) => `GP${type} ${port} ${period}`),
    ]),
    accepted: (reply) => reply.includes('response: OK'),
    refused: (reply) => /\$command,[^*]*response(?!: OK)[^*]*\*/.test(reply),
  },
  septentrio: {
    ports: ['COM1', 'COM2', 'COM3', 'COM4'],
    build: lines('\r', ({port, rateHz, elevationMaskDeg}) => [
      'spm, Rover, all, auto',
      `sdio, ${port}, auto, SBF+NMEA`,
      `sem, PVT, ${elevationMaskDeg}`,
      'snp, 3',
      'snti, auto',
      `sno, Stream1, ${port}, GGA+GST, ${rateHz === 1 ? 'sec1' : `msec${1000 / rateHz}`}`,
      `sno, Stream2, ${port}, GSA+GSV+RMC, sec1`,
    ]),
    accepted: (reply) => reply.includes('$R:'),
    refused: (reply) => reply.includes('$R?'),
  },
  novatel: {
    ports: ['COM1', 'COM2', 'COM3'],
    build: lines('\r', ({port, rateHz, elevationMaskDeg}) => [
      'FIX NONE',
      'NMEATALKER AUTO',
      `ELEVATIONCUTOFF ALL ${elevationMaskDeg}`,
      ...periods(rateHz).map(
        ([type, period]) => `LOG GP${type === 'GGA' ? 'GGALONG' : type} ONTIME ${period}`,
      ),
      // The port takes no more commands after this one.
      `INTERFACEMODE ${port} RTCMV3 NOVATEL OFF`,
    ]),
    accepted: (reply) => reply.includes('<OK'),
    refused: (reply) => reply.includes('<ERROR'),
  },
  topcon: {
    build: lines('\r\n', ({rateHz, elevationMaskDeg}) => [
      '%%set,/par/base/mode/,off',
      '%%set,/par/pos/mode/cur,pd',
      `%%set,/par/lock/elm,${elevationMaskDeg}`,
      ...periods(rateHz).map(([type, period]) => `%%em,,/msg/nmea/${type}:${period.toFixed(1)}`),
      '%%set,/par/pos/pd/port,any',
      // The port takes no more commands after this one.
      '%%set,/par/cur/term/imode,rtcm3',
    ]),
    accepted: (reply) => /^RE[\dA-F]{3}/m.test(reply),
    refused: (reply) => /^ER[\dA-F]{3}/m.test(reply),
  },
  hemisphere: {
    build: lines('\r\n', ({rateHz, elevationMaskDeg}) => [
      '$JMODE,BASE,NO',
      '$JMODE,FIXLOC,NO',
      `$JMASK,${elevationMaskDeg}`,
      '$JNP,8',
      `$JASC,GPGGA,${rateHz}`,
      ...['GPGST', 'GNGSA', 'GPRMC', 'GPGSV', 'GLGSV', 'GAGSV', 'GBGSV'].map(
        (type) => `$JASC,${type},1`,
      ),
    ]),
    accepted: (reply) => reply.includes('$>'),
  },
  custom: {
    build: lines('\r\n', ({customCommands}) =>
      customCommands
        .split(/[\r\n]+/)
        .map((line) => line.trim())
        .filter(Boolean),
    ),
  },
};

/** `accepted`, `refused` or `sent`, from all that a receiver said while it was being set up. */
export const judgeReplies = (commandSet, replies) => {
  const {accepted, refused} = COMMAND_SETS[commandSet];
  if (refused?.(replies)) return 'refused';
  return accepted?.(replies) ? 'accepted' : 'sent';
};
