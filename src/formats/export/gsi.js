import {formatMetres} from '../../utils/format.js';
import {encodeEach} from '../text.js';
import {instrumentNames, instrumentText} from './instrumentNames.js';

const word = (header, data, sign = '+') => `${header}${sign}${data.padStart(16, '0')} `;

const lengthWord = (index, metres) => {
  const text = formatMetres(metres);
  return word(`${index}..10`, text.replace(/[-.]/g, ''), text[0] === '-' ? '-' : '+');
};

/** Words are padded with zeros, so the instrument cannot tell 007 from 7. */
const gsiName = (name) => instrumentText(name).replace(/^0+(?=.)/, '');

/** Leica GSI-16 in millimetres: word 81 is the easting, 82 the northing, and 71 the code. */
export function* writeGsi(points) {
  const {nameOf, renamed} = instrumentNames(points, gsiName);
  const toLine = ({name, code, n, e, elev}, index) =>
    [
      word(`*11${String((index % 9999) + 1).padStart(4, '0')}`, nameOf(name)),
      lengthWord(81, e),
      lengthWord(82, n),
      elev == null ? '' : lengthWord(83, elev),
      code ? word('71....', instrumentText(code)) : '',
      '\r\n',
    ].join('');
  return {bytes: yield* encodeEach(points, toLine), renamed};
}
