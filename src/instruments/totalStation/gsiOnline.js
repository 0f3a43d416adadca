import {gsiAngle, gsiLength, gsiPrismConstant, gsiWords} from '../../formats/raw/gsiWords.js';
import {circleDegrees, packedDigits} from '../../formats/raw/units.js';
import {Problem} from '../../survey/problem.js';
import {MEASURE_MS} from './conversation.js';

const ANY_LINE = /([^\r\n]+)\r?\n/;
const CONSTANT_LINE = /^(\*?58\.[^\r\n]+|@W1(?:00|27))\r?\n/m;

const FAULTS = new Map([
  ['100', 'tsFault.busy'],
  ['112', 'tsFault.battery'],
  ['127', 'tsFault.unsupported'],
  ['139', 'tsFault.noDistance'],
  ['151', 'tsFault.notLevel'],
  ['155', 'tsFault.noDistance'],
  ['158', 'tsFault.notLevel'],
]);

export const createGsiOnlineDriver = ({ask}) => {
  const command = async (text, timeoutMs) => {
    const [raw, line] = await ask(`${text}\r\n`, ANY_LINE, timeoutMs);
    if (line[0] !== '@') return {raw, line};
    throw new Problem(FAULTS.get(line.slice(2, 5)) ?? 'tsFault.code', {code: line.slice(1, 8)});
  };

  const read = async (text, timeoutMs) => {
    // Asked first, since waiting for this answer also passes over a late one to an earlier request.
    const [, constant] = await ask('GET/I/WI58\r\n', CONSTANT_LINE);
    if (constant === '@W100') throw new Problem('tsFault.busy');
    const {raw, line} = await command(text, timeoutMs);
    const words = gsiWords(line);
    const face = {
      hzDeg: circleDegrees(gsiAngle(words.get(21))),
      zenithDeg: circleDegrees(gsiAngle(words.get(22))),
      slopeM: gsiLength(words.get(31)),
    };
    const appliedConstantM = constant[0] === '@' ? null : gsiPrismConstant(gsiWords(constant));
    return {raw, faces: [face], appliedConstantM};
  };

  return {
    measure: () => read('GET/M/WI21/WI22/WI31', MEASURE_MS),
    readAngles: () => read('GET/I/WI21/WI22'),
    setCircle: async (hzDeg) => {
      const {line} = await command(`PUT/21...4+${packedDigits(hzDeg, 1)} `);
      if (line.trim() !== '?') throw new Problem('tsFault.garbled');
    },
  };
};
