import {dec} from '../survey/decimal.js';

/** What an unknown value looks like: never 0, and never its last reading. */
export const DASH = '—';

const DECIMAL_TEXT = /^(-?)(\d+)\.?(\d*)$/;
const EXACT_DIGITS = 15;

/** Rounds half away from zero. Stored text is rounded by its digits, which spares exports decimal.js. */
export const formatFixed = (value, places) => {
  if (value == null) return DASH;
  const parts = typeof value === 'string' && DECIMAL_TEXT.exec(value);
  if (!parts || parts[2].length + places > EXACT_DIGITS) {
    return dec(value).toDecimalPlaces(places).toFixed(places);
  }
  const fraction = parts[3].padEnd(places + 1, '0');
  const steps = Number(parts[2] + fraction.slice(0, places)) + (fraction[places] >= '5' ? 1 : 0);
  return (steps > 0 ? parts[1] : '') + (steps / 10 ** places).toFixed(places);
};

export const formatMetres = (value) => formatFixed(value, 3);

export const formatDegrees = (value) => formatFixed(value, 8);

export const formatMillimetres = (metres) =>
  formatFixed(metres == null ? null : dec(metres).times(1000), 0);

/** Degrees as `123°45′30″`. */
export const formatDms = (degrees, secondPlaces = 0) => {
  if (degrees == null) return DASH;
  const total = dec(degrees).times(3600).toDecimalPlaces(secondPlaces);
  const size = total.abs().mod(360 * 3600);
  const minutes = size.divToInt(60).mod(60).toFixed(0).padStart(2, '0');
  const seconds = size.mod(60);
  const padded = `${seconds.lt(10) ? '0' : ''}${seconds.toFixed(secondPlaces)}`;
  return `${total.lt(0) ? '-' : ''}${size.divToInt(3600)}°${minutes}′${padded}″`;
};

/** Metres with their unit. */
export const formatLength = (metres) => (metres == null ? DASH : `${formatMetres(metres)} m`);

/** Metres without their sign. */
export const formatSize = (metres) => formatMetres(metres == null ? null : dec(metres).abs());

/** How far away something is, in whole metres or in kilometres. */
export const formatDistance = (metres) => {
  if (metres == null) return null;
  return metres < 1000 ? `${formatFixed(metres, 0)} m` : `${formatFixed(metres / 1000, 1)} km`;
};

export const formatCount = (count) => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

export const formatBytes = (bytes) =>
  bytes < 2 ** 20 ? `${Math.ceil(bytes / 1024)} kB` : `${(bytes / 2 ** 20).toFixed(1)} MB`;

/** The parts that are present, as one line of a list row. */
export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');
