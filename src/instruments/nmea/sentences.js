// Decoders for whole sentences whose checksum has been verified. An empty field gives null.

// Dead reckoning (6), a typed-in position (7) and simulation (8) are not measurements.
const SOLUTIONS = [null, 'single', 'dgps', 'single', 'fixed', 'float', null, null, null, 'dgps'];

// Five decimals of a minute are steps of 19 mm.
const SHORTEST_FINE_LATITUDE = 'ddmm.mmmmmm'.length;

const fieldsOf = (sentence) => sentence.slice(0, -3).split(',');

const number = (field) => {
  const value = field ? +field : NaN;
  return value > -1e9 && value < 1e9 ? value : null;
};

/** Receivers send 0 for a standard deviation that they do not know. */
const sigma = (field) => {
  const value = +field;
  return value > 0 && value < 1e9 ? value : null;
};

/** Receivers send 0, or 99 and more, for a dilution that they do not know. */
const dilution = (field) => {
  const value = +field;
  return value > 0 && value < 99 ? value : null;
};

const secondOfDay = (field) => {
  const clock = field ? +field : NaN;
  if (!(clock >= 0 && clock < 240000)) return null;
  const hours = (clock / 10000) | 0;
  const hoursAndMinutes = (clock / 100) | 0;
  const milliseconds = ((clock - hoursAndMinutes * 100) * 1000 + 0.5) | 0;
  return (hours * 3_600_000 + (hoursAndMinutes - hours * 100) * 60_000 + milliseconds) / 1000;
};

const degrees = (field, side, positive, negative, limit) => {
  const packed = field ? +field : NaN;
  const whole = (packed / 100) | 0;
  const minutes = packed - whole * 100;
  const size = whole + minutes / 60;
  if (!(packed >= 0 && minutes <= 60 && size <= limit)) return null;
  if (side === positive) return size;
  return side === negative ? -size : null;
};

export const decodeGga = (sentence) => {
  const fields = sentence.split(',', 14);
  const second = secondOfDay(fields[1]);
  const lat = degrees(fields[2], fields[3], 'N', 'S', 90);
  const lon = degrees(fields[4], fields[5], 'E', 'W', 180);
  const solution = second !== null && lat !== null && lon !== null && SOLUTIONS[+fields[6]];
  const altitude = number(fields[9]);
  const separation = number(fields[11]);
  return {
    secondOfDay: second,
    solution: solution || 'none',
    lat: solution ? lat : null,
    lon: solution ? lon : null,
    // The altitude is above the receiver's own geoid, which is not the job's.
    h: solution && altitude !== null && separation !== null ? altitude + separation : null,
    coarse: solution ? fields[2].length < SHORTEST_FINE_LATITUDE : false,
    satellites: number(fields[7]),
    hdop: dilution(fields[8]),
    correctionAgeS: number(fields[13]),
    sentence,
  };
};

export const decodeGst = (sentence) => {
  const fields = fieldsOf(sentence);
  return {
    secondOfDay: secondOfDay(fields[1]),
    sigmaN: sigma(fields[6]),
    sigmaE: sigma(fields[7]),
    sigmaU: sigma(fields[8]),
    sentence,
  };
};

/** `ids` are the satellites in use, as the receiver numbers them. */
export const decodeGsa = (sentence) => {
  const fields = fieldsOf(sentence);
  const ids = [];
  for (let i = 3; i < 15; i += 1) {
    if (fields[i]) ids.push(+fields[i]);
  }
  const talker = sentence.slice(1, 3);
  return {talker, systemId: number(fields[18]), ids};
};

/** All that an epoch needs of a GSA at once. */
export const decodePdop = (gsa) => dilution(gsa.split(',', 16)[15]);

export const decodeGsv = (sentence) => {
  const fields = fieldsOf(sentence);
  const satellites = [];
  for (let i = 4; i + 3 < fields.length; i += 4) {
    const [id, elevationDeg, azimuthDeg, signalDbHz] = fields.slice(i, i + 4).map(number);
    if (id) satellites.push({id, elevationDeg, azimuthDeg, signalDbHz});
  }
  return {talker: sentence.slice(1, 3), satellites};
};

const instant = (sentence, time, day, month, year) => {
  const second = secondOfDay(time);
  const known = day >= 1 && day <= 31 && month >= 1 && month <= 12 && year >= 2000 && year < 2080;
  if (second === null || !known) return null;
  return {timeMs: Date.UTC(year, month - 1, day) + second * 1000, sentence};
};

/** `{timeMs}`, or null while the receiver does not know the date. */
export const decodeRmc = (sentence) => {
  const fields = sentence.split(',', 10);
  const date = +fields[9];
  const month = ((date / 100) | 0) % 100;
  return instant(sentence, fields[1], (date / 10000) | 0, month, 2000 + (date % 100));
};

/** As `decodeRmc`. */
export const decodeZda = (sentence) => {
  const fields = fieldsOf(sentence);
  return instant(sentence, fields[1], +fields[2], +fields[3], +fields[4]);
};
