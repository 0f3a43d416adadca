import {detectFormat} from '../../../src/formats/detect.js';
import {safeFileName} from '../../../src/formats/fileName.js';

const EMPTY_FRAME = '\xd3\0\0\x47\xea\x4b';

const detect = (text) => detectFormat(Buffer.from(text, 'latin1'));

test.each([
  ['dxf', '999\nmade by hand\n  0\r\nSECTION\r\n  2\r\nENTITIES\r\n'],
  ['dxf', 'AutoCAD Binary DXF\r\n\x1a\0\0SECTION\0'],
  ['landxml', '<?xml version="1.0"?>\n<LandXML version="1.2">'],
  ['nmea', '\xb5b\x01\x07\0\0\0\0,1.0*30\r\n$GNGGA,010203.00,,,,,0,,,,M,,M,,*56\r\n'],
  ['rtcm', `$GNGLL,,,,,010203.00,V,N*54\r\n${EMPTY_FRAME}\xb5b\x01\x07\0\0`],
  ['nmea', `${EMPTY_FRAME}$GNGGA,010203.00,,,,,0,,,,M,,M,,*56\r\n`],
  ['sourceTable', 'STR;VRS;VRS;RTCM 3.1;;2;GPS;NET;KOR;0;0;1;1;;none;B;N;0;\r\n'],
  ['geoid', 'ncols 2\nnrows 2\n'],
  ['geoid', '36.0 37.0 127.0 128.0 0.5 0.5\n1 2 3\n'],
  ['geoid', '39.0\t124.0\t20.1\n39.0\t124.1\t20.2\n39.0\t124.2\t20.3\n'],
  ['raw', '110001+0000A110 81..00+00005387 82..00-00000992 \r\n'],
  ['tribrach', '{"format":"tribrach-raw"}\n{"nmea":"$GNGGA,"}\n'],
  ['csv', 'STR;10,5;20,5\n'],
  ['csv', '10.0 20.0 1.0\n10.0 25.0 1.1\n10.0 30.0 1.2\n'],
])('%s is told from its content', (kind, text) => {
  expect(detect(text)).toBe(kind);
});

test.each([
  ['dwg', 'AC1032\0\0\0\0\0'],
  ['workbook', 'PK\x03\x04\x14\0'],
  ['workbook', '\xd0\xcf\x11\xe0\xa1\xb1'],
  ['empty', ''],
  ['empty', '\xef\xbb\xbf \r\n'],
  ['unknown', '%PDF-1.7'],
  ['unknown', '<kml>1,2</kml>'],
  ['unknown', '\x89PNG\r\n\x1a\n\0\0\0\rIHDR\0\0\0\x01\0\0\0\x01\x08\x06\0\0\0'],
])('%s is refused with its own advice', (kind, text) => {
  expect(() => detect(text)).toThrow(`fileKind.${kind}`);
});

test.each([
  ['1공구 현황.csv', '1공구 현황.csv'],
  ['../a/b:c\n100%.csv', '_a_b_c_100_.csv'],
  ['...dxf', 'tribrach.dxf'],
  [`${'가'.repeat(100)}.geojson`, `${'가'.repeat(60)}.geojson`],
])('the file name %j becomes %j', (name, safe) => {
  expect(safeFileName(name)).toBe(safe);
});
