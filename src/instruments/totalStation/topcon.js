import {
  circleDegrees,
  packedDigits,
  READ_ANGLE,
  READ_LENGTH,
  withPoint,
} from '../../formats/raw/units.js';
import {toRadians} from '../../survey/plane.js';
import {Problem} from '../../survey/problem.js';
import {MEASURE_MS} from './conversation.js';

const [ETX, ACK, NAK] = ['\x03', '\x06', '\x15'];
const SLOPE_MODE = 'Z34';
const ANGLE_MODE = 'Z10';

const ANSWER = new RegExp(`([${ACK}${NAK}])\\d{3}${ETX}`);
const DATA = new RegExp(`([ -~]{8,})${ETX}`);
const SLOPE_RECORD = /^[?Q]([+-]\d{8,9})([mf])([+-]?\d{7,8})([+-]\d{7,8})([dgm])([+-]\d{8,9})/;
const ANGLE_RECORD = /^<([+-]?\d{7,8})([+-]\d{7,8})(?:[+-][\d*]{4,5})?([dgm])/;

const ANGLES = {d: 'dms', g: 'gon', m: 'mil'};
const LENGTHS = {m: 'metres', f: 'feet'};

const blockCheckOf = (text) => {
  const check = Array.from(text).reduce((sum, character) => sum ^ character.charCodeAt(0), 0);
  return String(check).padStart(3, '0');
};

const framed = (text) => `${text}${blockCheckOf(text)}${ETX}\r\n`;

const digitCount = (field) => field.replace(/[+-]/, '').length;

const angleOf = (field, unit) => {
  const places = digitCount(field) - (unit === 'm' ? 4 : 3);
  return circleDegrees(READ_ANGLE[ANGLES[unit]](withPoint(field, places)));
};

const lengthOf = (field, unit) =>
  READ_LENGTH[LENGTHS[unit]](withPoint(field, digitCount(field) - 5));

const anglesOf = (vertical, horizontal, unit) => ({
  units: ANGLES[unit],
  hzDeg: angleOf(horizontal, unit),
  zenithDeg: angleOf(vertical, unit),
  slopeM: null,
});

/** The record also holds the level distance, which shows whether its angle is from the zenith. */
const slopeFace = ([, slope, lengthUnit, vertical, horizontal, angleUnit, level]) => {
  const face = {...anglesOf(vertical, horizontal, angleUnit), slopeM: lengthOf(slope, lengthUnit)};
  const levelM = face.slopeM * Math.abs(Math.sin(toRadians(face.zenithDeg)));
  const toleranceM = 0.01 + 0.002 * face.slopeM;
  if (Math.abs(levelM - lengthOf(level, lengthUnit)) > toleranceM) {
    throw new Problem('tsFault.notZenith');
  }
  return {...face, units: `${face.units} ${LENGTHS[lengthUnit]}`};
};

const faceOf = (text) => {
  const slope = SLOPE_RECORD.exec(text);
  if (slope) return slopeFace(slope);
  const angles = ANGLE_RECORD.exec(text);
  if (angles) return anglesOf(angles[1], angles[2], angles[3]);
  throw new Problem('tsFault.garbled');
};

export const createTopconDriver = ({ask, expect, send}) => {
  const command = async (text) => {
    const [, answer] = await ask(framed(text), ANSWER);
    if (answer === NAK) throw new Problem('tsFault.refused');
  };

  // It has no message for a tilt or a lost signal. It accepts the request and then sends nothing.
  const awaitRecord = () =>
    expect(DATA, MEASURE_MS).catch((error) => {
      throw error.key === 'tsFault.timeout' ? new Problem('tsFault.noReading') : error;
    });

  const readIn = async (mode) => {
    await command(mode);
    await command('C');
    const [raw, block] = await awaitRecord();
    await send(framed(ACK));
    const text = block.slice(0, -3);
    if (block.slice(-3) !== blockCheckOf(text)) throw new Problem('tsFault.checksum');
    const face = faceOf(text);
    return {raw, faces: [face], unconfirmed: `${text[0]} ${face.units}`};
  };

  return {
    measure: () => readIn(SLOPE_MODE),
    readAngles: () => readIn(ANGLE_MODE),
    setCircle: async (hzDeg) => {
      await command('J');
      await command(`J+${packedDigits(hzDeg)}d`);
    },
  };
};
