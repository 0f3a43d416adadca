import {
  circleDegrees,
  packedDigits,
  READ_ANGLE,
  READ_LENGTH,
  withPoint,
} from '../../formats/raw/units.js';
import {Problem} from '../../survey/problem.js';
import {MEASURE_MS} from './conversation.js';

const [ACK, NAK] = ['\x06', '\x15'];
const MEASURE = '\x11\r';
const READ_ANGLES = ['\x00\r', '\x13\r'];

const ANSWER = new RegExp(`[${ACK}${NAK}]`);
const SETTINGS_LINE = new RegExp(`(B \\d,[^\\r\\n]*)\\r?\\n|${NAK}`);
const READING_LINE = new RegExp(`([ -~]{8,})\\r?\\n|${NAK}`);
const READING = /^((\d{7,8}|E\d+) +(-?\d{7,8}|E\d+) +(\d{7,8}|E\d+)(?: +|$))([\dA-F]{2})?$/;

const ANGLES = ['dms', 'gon', 'mil'];
const LENGTHS = ['metres', 'feet'];
const FROM_ZENITH = '0';

const checksumOf = (text) =>
  Array.from(text).reduce((sum, character) => (sum + character.charCodeAt(0)) % 256, 0);

const verify = (text, checksum) => {
  if (checksum && parseInt(checksum, 16) !== checksumOf(text)) {
    throw new Problem('tsFault.checksum');
  }
};

/** An instrument that will not give its settings may be using any of the usual units. */
const parseSettings = (line) => {
  if (!line) return {angles: ['dms', 'gon'], lengths: LENGTHS, appliedConstantM: null};
  const [length, , , constant, angle, , origin] = line.slice(2).split(/, */);
  if (!ANGLES[Number(angle)] || !LENGTHS[Number(length)]) throw new Problem('tsFault.garbled');
  if (origin !== FROM_ZENITH) throw new Problem('tsFault.notZenith');
  return {
    angles: [ANGLES[Number(angle)]],
    lengths: [LENGTHS[Number(length)]],
    appliedConstantM: READ_LENGTH.metres((constant / 1000).toFixed(4)),
  };
};

const angleIn = (unit, digits) => {
  const places = digits.replace('-', '').length - (unit === 'mil' ? 4 : 3);
  return circleDegrees(READ_ANGLE[unit](withPoint(digits, places)));
};

const couldBeDms = (digits) => /^-?\d{3}[0-5]\d[0-5]/.test(digits);

/** A reply states no units, and its distance may be in thousandths or ten-thousandths. */
const possibleFaces = ({angles, lengths}, [slope, vertical, horizontal]) =>
  angles
    .filter((angle) => angle !== 'dms' || [vertical, horizontal].every(couldBeDms))
    .flatMap((angle) =>
      lengths.flatMap((length) =>
        [3, 4].map((places) => ({
          units: `${angle} ${length} ${places}`,
          hzDeg: angleIn(angle, horizontal),
          zenithDeg: angleIn(angle, vertical),
          slopeM: slope[0] === 'E' ? null : READ_LENGTH[length](withPoint(slope, places)),
        })),
      ),
    );

const parseReading = ([raw, line], settings) => {
  if (!line) throw new Problem('tsFault.refused');
  const [, summed, ...rest] = READING.exec(line) ?? [];
  if (!summed) throw new Problem('tsFault.garbled');
  const [slope, vertical, horizontal, checksum] = rest;
  verify(summed, checksum);
  if (vertical[0] === 'E' || horizontal[0] === 'E') throw new Problem('tsFault.notLevel');
  return {
    raw,
    faces: possibleFaces(settings, [slope, vertical, horizontal]),
    appliedConstantM: settings.appliedConstantM,
    unconfirmed: `${settings.angles} ${settings.lengths} ${horizontal.length}`,
  };
};

export const createSokkiaDriver = ({ask}) => {
  // Asked before every reading: the units can be changed on the instrument at any time, and waiting
  // for this answer passes over a late one to an earlier request.
  const readSettings = async () => parseSettings((await ask('B\r', SETTINGS_LINE))[1]);

  const command = async (text, timeoutMs) => {
    const [answer] = await ask(`${text}\r\n`, ANSWER, timeoutMs);
    if (answer === NAK) throw new Problem('tsFault.refused');
  };

  // Models differ in the byte that asks for angles, so one that fails gives way to the other.
  let angleRequest = 0;
  const askForAngles = async () => {
    const tried = angleRequest;
    angleRequest = 1 - tried;
    const reply = await ask(READ_ANGLES[tried], READING_LINE);
    if (reply[1]) angleRequest = tried;
    return reply;
  };

  return {
    measure: async () => {
      const settings = await readSettings();
      return parseReading(await ask(MEASURE, READING_LINE, MEASURE_MS), settings);
    },

    readAngles: async () => {
      const settings = await readSettings();
      return parseReading(await askForAngles(), settings);
    },

    setCircle: (hzDeg) => command(`/Dc ${withPoint(packedDigits(hzDeg), 4)}`),

    setReflectorless: (on) => command(on ? '/C 2' : '/C 0'),

    turnTo: ({hzDeg, zenithDeg}) =>
      command(`*DHA${packedDigits(hzDeg)}VA${packedDigits(zenithDeg)}`, MEASURE_MS),
  };
};
