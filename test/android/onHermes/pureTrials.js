import {strToU8} from 'fflate';
import {detectFormat} from '../../../src/formats/detect.js';
import {createDxfWriter} from '../../../src/formats/dxf/writer.js';
import {encodeText} from '../../../src/formats/text.js';
import {readingFromEpochs} from '../../../src/instruments/gnss/reading.js';
import {readNmeaLog} from '../../../src/instruments/nmea/log.js';
import {createI18n} from '../../../src/config/i18n.js';
import {project} from '../../../src/survey/crs/index.js';
import {sha256Hex} from '../../../src/survey/hash.js';
import {runToEnd} from '../../../src/survey/slices.js';
import {formatMetres} from '../../../src/utils/format.js';
import {expectSame} from './expect.js';

const PURE = require.context(
  '../../../src',
  true,
  /^\.\/(formats|instruments|survey|utils)\/.*\.js$/,
);
const INSPECTORS = require.context('../../../dev/inspect', false, /^\.\/(?!index|frames).*\.js$/);

const read = (bytes) => {
  const readers = Object.assign({}, ...INSPECTORS.keys().map((file) => INSPECTORS(file).readers));
  return readers[detectFormat(bytes)](bytes, {});
};

const lines = (...all) => `${all.join('\r\n')}\r\n`;

const GGA =
  '$GNGGA,133859.80,4134.50180205,N,09345.03586649,W,4,19,0.7,280.827,M,-31.442,M,5.8,0002*6D';

const LAND_XML = `<?xml version="1.0"?><LandXML><Units><Metric linearUnit="meter"/></Units>
  <Alignments><Alignment name="본선" length="100" staStart="0"><CoordGeom>
  <Line><Start>0 0</Start><End>60 80</End></Line></CoordGeom></Alignment></Alignments></LandXML>`;

export const PURE_TRIALS = {
  'every pure module loads': () => PURE.keys().forEach(PURE),

  'a grid position, as PROJ gives it': () => {
    const {n, e} = project('UTM-32N', {lat: 46.5, lon: 8.6, h: 0});
    expectSame([n, e].map(formatMetres), ['5149681.077', '469307.257']);
  },

  'an NMEA reading': () => {
    const {observation} = readingFromEpochs(runToEnd(readNmeaLog(strToU8(lines(GGA)))));
    expectSame([observation.antennaH, observation.solution], ['249.385', 'fixed']);
  },

  'a CSV in CP949': () => {
    const text = lines('점명,X,Y,표고,코드', '기준점1,551000.5,198000.25,31.2,맨홀 뚜껑');
    const [{name, n, code}] = read(new Uint8Array(encodeText(text, 'EUC-KR'))).points;
    expectSame([name, Number(n), code], ['기준점1', 551000.5, '맨홀 뚜껑']);
  },

  'a GSI file': () => {
    const [{name, e}] = read(
      strToU8(lines('110001+0000A110 81..00+00005387 82..00-00000992')),
    ).points;
    expectSame([name, Number(e)], ['A110', 5.387]);
  },

  'a LandXML alignment': () => {
    const [{name, quarters}] = read(strToU8(LAND_XML)).alignments;
    expectSame([name, formatMetres(quarters[1].n)], ['본선', '30.000']);
  },

  'a DXF, written and read': () => {
    const writer = createDxfWriter();
    writer.surveyPoint({name: '맨홀', n: 20, e: 10, elev: null});
    const [point, label] = read(new Uint8Array(writer.toBytes())).entities;
    expectSame([point.paths, label.text], [[[[10, 20]]], '맨홀']);
  },

  'a hash': () => expectSame(sha256Hex(strToU8('abc')).slice(0, 16), 'ba7816bf8f01cfea'),

  'plural forms': () => {
    const skipped = (language, count) =>
      createI18n(language).t('drawings.skipped', {count, amount: count});
    expectSame([skipped('en', 1), skipped('en', 2)], ['1 entity skipped', '2 entities skipped']);
    expectSame(skipped('ko', 1), skipped('ko', 2).replace('2', '1'));
  },
};
