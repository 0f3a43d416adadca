import {dec, storedMetres} from '../decimal.js';
import {Problem} from '../problem.js';
import {parseTypedNumber} from '../typed.js';

/** `notation` is `km` for 0+245.000, or `chain` for No.12+5.000 with pegs every `chainM`. */
export const DEFAULT_STATION_STYLE = {notation: 'km', chainM: '20'};

/** Korean drawings count chains. */
export const usualStationStyle = (language) => ({
  ...DEFAULT_STATION_STYLE,
  ...(language === 'ko' && {notation: 'chain'}),
});

export const formatStation = (station, {notation, chainM} = DEFAULT_STATION_STYLE) => {
  const rounded = dec(station).toDecimalPlaces(3);
  const sign = rounded.lt(0) ? '-' : '';
  const unit = notation === 'chain' ? chainM : 1000;
  const whole = rounded.abs().divToInt(unit);
  const rest = rounded.abs().mod(unit).toFixed(3);
  return notation === 'chain'
    ? `${sign}No.${whole}+${rest}`
    : `${sign}${whole}+${rest.padStart(7, '0')}`;
};

const NUMBERED = /^(-?)no\.?(\d+)(?:([+-]\d+(?:[.,]\d*)?))?$/;
const WITH_PLUS = /^(-?)(\d+)k?(\+(\d+)(?:[.,]\d*)?)$/;

const compose = (sign, whole, unit, rest = '0') => {
  const size = dec(whole).times(unit).plus(parseTypedNumber(rest));
  return (sign ? size.neg() : size).toString();
};

/**
 * A station in either notation or in plain metres, as a decimal string; null if it is none.
 * `12+5` lacks both the `No.` and the three digits of metres, so only chain notation accepts it.
 */
export const parseStation = (typed, {notation, chainM} = DEFAULT_STATION_STYLE) => {
  const bare = String(typed ?? '').replace(/^\s*(sta|ch)\.?/i, '');
  const text = bare.toLowerCase().replace(/\s/g, '').replace('−', '-');
  const numbered = NUMBERED.exec(text);
  if (numbered) return compose(numbered[1], numbered[2], chainM, numbered[3]);
  const withPlus = WITH_PLUS.exec(text);
  if (!withPlus) return parseTypedNumber(bare);
  const [, sign, whole, rest, metres] = withPlus;
  if (metres.length === 3 || Number(whole) === 0) return compose(sign, whole, 1000, rest);
  return notation === 'chain' ? compose(sign, whole, chainM, rest) : null;
};

/** What a peg reads, with its zone where two read the same. */
export const pegLabel = ({shown, zone}, style) =>
  zone ? `${formatStation(shown, style)}/${zone}` : formatStation(shown, style);

/** The label of the peg at a road's unbroken `station`. */
export const stationLabel = (road, station, style) =>
  pegLabel(road.stationing.show(station), style);

/** The reverse of `stationLabel`. Throws a Problem that says what to type instead. */
export const readStation = (road, typed, style, {pastEnds} = {}) => {
  const [text, typedZone] = String(typed).split('/');
  const shown = parseStation(text, style);
  if (shown == null) throw new Problem('road.unreadableStation');
  const places = road.stationing
    .find(shown, pastEnds)
    .filter(({zone}) => !typedZone || zone === +typedZone);
  const label = (station) => stationLabel(road, station, style);
  if (places.length === 0) {
    throw new Problem('road.noSuchStation', {from: label(road.start), to: label(road.end)});
  }
  const [first, last] = [places[0].station, places.at(-1).station];
  if (last.minus(first).gt(0.001)) {
    throw new Problem('road.stationTwice', {first: label(first), second: label(last)});
  }
  return storedMetres(first);
};
