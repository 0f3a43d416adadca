import {format} from 'date-fns/format';
import {formatMetres} from '../../utils/format.js';
import {encodeEach} from '../text.js';
import {instrumentNames, instrumentText} from './instrumentNames.js';

/** Degrees, metres, millibars, Celsius, north before east, and angles to the right. */
const UNITS = '113111';

/** Long point names, with elevations, and no corrections applied. */
const JOB_FLAGS = '121111';

const field = (text) => text.padEnd(16);

const lengthField = (metres) => field(metres == null ? '' : formatMetres(metres));

/** Sokkia SDR33, as keyed-in positions. */
export function* writeSdr(points, {title, now}) {
  const {nameOf, renamed} = instrumentNames(points);
  const head = [
    `00NM${field('SDR33 V04-04.02')}0000${field(format(now, 'dd-MMM-yy HH:mm'))}${UNITS}`,
    `10NM${field(instrumentText(title))}${JOB_FLAGS}`,
    '',
  ].join('\r\n');
  const toLine = ({name, code, n, e, elev}) => {
    const position = [n, e, elev].map(lengthField).join('');
    return `08KI${nameOf(name).padStart(16)}${position}${field(instrumentText(code))}\r\n`;
  };
  return {bytes: yield* encodeEach(points, toLine, {head}), renamed};
}
