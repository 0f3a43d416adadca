import fc from 'fast-check';
import {observationMessage} from '../../../../dev/simulators/rtcm.js';
import {createReplyReader} from '../../../../src/instruments/ntrip/reply.js';
import {buildRequest} from '../../../../src/instruments/ntrip/request.js';
import {byDistance, readSourceTable} from '../../../../src/instruments/ntrip/sourceTable.js';
import {
  basePosition,
  crc24q,
  createFramer,
  frameType,
} from '../../../../src/instruments/rtcm/frames.js';
import {baselineM} from '../../../../src/survey/crs/earth.js';
import {bytesOf, packetsOf, textOf} from '../../support/instruments.js';

// The example of message 1005 in the RTCM standard.
const STATION = Buffer.from('d300133ed7d30202980edeef34b4bd62ac0941986f33360b98', 'hex');
const DATA = textOf([STATION, observationMessage(1074, 40, '\r\n')]);

describe('a request', () => {
  const caster = {
    host: 'caster.example',
    port: 2101,
    mountpoint: 'MOUNT',
    username: 'user',
    password: 'secret',
  };
  const linesOf = (changes, gga) =>
    textOf([buildRequest({...caster, ...changes}, gga)]).split('\r\n');

  test('in NTRIP 1 has only the agent and the login', () => {
    expect(linesOf({version: 1}, '$GPGGA')).toEqual([
      'GET /MOUNT HTTP/1.0',
      'User-Agent: NTRIP Tribrach/1.0',
      'Authorization: Basic dXNlcjpzZWNyZXQ=',
      '',
      '',
    ]);
  });

  test('in NTRIP 2 names the host, the version and the position', () => {
    expect(linesOf({version: 2}, '$GPGGA')).toEqual(
      expect.arrayContaining([
        'GET /MOUNT HTTP/1.1',
        'Host: caster.example:2101',
        'Ntrip-Version: Ntrip/2.0',
        'Ntrip-GGA: $GPGGA',
      ]),
    );
  });

  test('gets no extra line from anything that the user typed', () => {
    const typed = fc.string({
      unit: fc.constantFrom('\r', '\n', ' ', 'a', ':', '가', '\u010a'),
      minLength: 1,
    });
    fc.assert(
      fc.property(typed, typed, typed, (mountpoint, username, password) => {
        const lines = linesOf({version: 1, mountpoint, username, password});
        expect(lines).toHaveLength(5);
        expect(lines[0]).toMatch(/^GET \/[!-~]+ HTTP\/1\.0$/);
        expect(Buffer.from(lines[2].split(' ')[2], 'base64').toString()).toBe(
          `${username}:${password}`,
        );
      }),
    );
    expect(() => linesOf({host: 'caster.example\r\nX: 1'})).toThrow('link.badHost');
  });
});

describe('a reply', () => {
  const read = (packets) => {
    const body = [];
    const result = {kind: null, ended: false};
    const reader = createReplyReader({
      onHead: (kind) => (result.kind = kind),
      onBody: (bytes) => body.push(bytes),
      onEnd: () => (result.ended = true),
    });
    packets.forEach(reader.push);
    reader.close();
    return {...result, body: textOf(body)};
  };

  const CHUNKED =
    'HTTP/1.1 200 OK\r\ncontent-type: gnss/data\r\ntransfer-encoding: Chunked\r\n\r\n';
  const RTCM2 = 'fAB@YcLm_Tz~}|Hq'.repeat(4);
  const TABLE = 'STR;A\r\nENDSOURCETABLE\r\n';

  test.each([
    ['data straight after ICY', `ICY 200 OK\r\n${DATA}`, 'stream', DATA],
    ['a blank line after ICY', `ICY 200 OK\r\n\r\n${DATA}`, 'stream', DATA],
    [
      'headers after ICY',
      `ICY 200 OK\r\nServer: Caster/1\r\nDate: 12:00\r\n\r\n${DATA}`,
      'stream',
      DATA,
    ],
    ['RTCM 2, which looks like text, after ICY', `ICY 200 OK\r\n${RTCM2}`, 'stream', RTCM2],
    ['plain HTTP', `HTTP/1.1 200 OK\r\nContent-Type: gnss/data\r\n\r\n${DATA}`, 'stream', DATA],
    [
      'chunks',
      `${CHUNKED}A;x=1\r\n${DATA.slice(0, 10)}\r\n3d\r\n${DATA.slice(10)}\r\n`,
      'stream',
      DATA,
    ],
    ['an NTRIP 1 table', `SOURCETABLE 200 OK\r\nServer: Caster\r\n\r\n${TABLE}`, 'table', TABLE],
    [
      'an NTRIP 2 table',
      `HTTP/1.1 200 OK\r\nContent-Type: gnss/sourcetable\r\n\r\n${TABLE}`,
      'table',
      TABLE,
    ],
  ])('with %s reads the same however it is cut', (_, reply, kind, body) => {
    const bytes = bytesOf(reply);
    const expected = {kind, body, ended: false};
    expect(read(Array.from(bytes, (byte) => Uint8Array.of(byte)))).toEqual(expected);
    fc.assert(fc.property(packetsOf(bytes), (packets) => expect(read(packets)).toEqual(expected)));
  });

  test('in chunks of any bytes gives exactly those bytes', () => {
    fc.assert(
      fc.property(
        fc.array(fc.uint8Array({minLength: 1, maxLength: 300, size: 'max'})),
        (chunks) => {
          const wrapped = chunks.flatMap((chunk) => [
            `${chunk.length.toString(16)}\r\n`,
            chunk,
            '\r\n',
          ]);
          expect(read([bytesOf(CHUNKED, ...wrapped, '0\r\n\r\n')])).toEqual({
            kind: 'stream',
            body: textOf(chunks),
            ended: true,
          });
        },
      ),
    );
  });

  test.each([
    ['ntrip.unauthorized', 'HTTP/1.0 401 Unauthorized\r\n'],
    ['ntrip.unauthorized', '401 Unauthorized'],
    ['ntrip.unauthorized', 'ERROR - Bad Password\r\n'],
    ['ntrip.noMountpoint', 'HTTP/1.1 404 Not Found\r\n'],
    ['ntrip.refused', 'HTTP/1.1 503 Service Unavailable\r\n'],
    ['ntrip.notCaster', 'HTTP/1.1 200 OK\r\nContent-Type: text/html\r\n\r\n<html>'],
    ['ntrip.notCaster', 'SSH-2.0-OpenSSH\r\n'],
    ['ntrip.notCaster', `HTTP/1.1 200 OK\r\n${'X: y\r\n'.repeat(5000)}`],
    ['ntrip.garbled', `${CHUNKED}size\r\n`],
  ])('is refused as %s (%#)', (key, reply) => {
    expect(() => read([bytesOf(reply)])).toThrow(key);
  });
});

describe('RTCM 3', () => {
  const typesIn = (packets) => {
    const types = [];
    const framer = createFramer({onFrame: (frame) => types.push(frameType(frame))});
    packets.forEach(framer.push);
    framer.end();
    return types;
  };

  test('has the published check value for its CRC', () => {
    expect(crc24q(bytesOf('123456789'))).toBe(0xcde703);
  });

  test('gives the base of the standard’s example, and the distance to it by PROJ', () => {
    const base = basePosition(STATION);
    expect(base).toEqual({x: 1114104.5999, y: -4850729.7108, z: 3975521.4643});
    expect(baselineM({lat: 38.9, lon: -77, h: 50}, base)).toBeCloseTo(11975.37, 2);
    expect(basePosition(observationMessage(1074, 40, 0))).toBeNull();
  });

  test('frames are found among damage and false starts, however the stream is cut', () => {
    const damaged = Buffer.from(STATION).fill(0, 10, 11);
    const stream = bytesOf(
      '\xd3\x00\x20',
      STATION,
      damaged,
      observationMessage(1077, 1023, 0xd3),
      '\xd3\x03',
      STATION,
    );
    fc.assert(
      fc.property(packetsOf(stream), (packets) =>
        expect(typesIn(packets)).toEqual([1005, 1077, 1005]),
      ),
    );
  });
});

test('a source table lists its streams, nearest first, at the distances that PROJ gives', () => {
  const table = readSourceTable(
    bytesOf(
      'CAS;caster.example;2101;Caster\r\n',
      'STR;VRS;Network;RTCM 3.2;;2;GPS;NET;KOR;0.00;0.00;1;1;x;none;B;N;0;a;stray;\r\n',
      'STR;BUSAN;Busan;RTCM 3.1;;2;GPS;NET;KOR;35.18;129.08;0;0\n',
      'STR;SUWON;Suwon;CMR+;;2;GPS;NET;KOR;37.28;127.05;0;0\r\nSTR;;\r\nENDSOURCETABLE',
    ),
  );
  const [suwon, busan, network] = byDistance(table, {lat: 37.5, lon: 127});
  expect(suwon).toMatchObject({name: 'SUWON', format: 'CMR+', needsGga: false});
  expect(suwon.distanceM).toBeCloseTo(24814.9, 0);
  expect(busan.distanceM).toBeCloseTo(318009.8, 0);
  expect(network).toMatchObject({name: 'VRS', needsGga: true, distanceM: null});
  expect(byDistance(table, null).map(({name}) => name)).toEqual(['VRS', 'BUSAN', 'SUWON']);
});
