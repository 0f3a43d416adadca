import fc from 'fast-check';
import {sentence} from '../../../../dev/simulators/receiver/sentences.js';
import {observationFromEpochs} from '../../../../src/instruments/gnss/reading.js';
import {outputWarnings} from '../../../../src/instruments/gnss/warnings.js';
import {readNmeaLog} from '../../../../src/instruments/nmea/log.js';
import {createNmeaReader} from '../../../../src/instruments/nmea/reader.js';
import {runToEnd} from '../../../../src/survey/slices.js';
import {bytesOf, epochAt, ggaAt, gstAt, NOON_MS, packetsOf} from '../../support/instruments.js';

const LONG_GGA =
  '$GNGGA,133859.80,4134.50180205,N,09345.03586649,W,4,19,0.7,280.827,M,-31.442,M,5.8,0002*6D\r\n';
const UBX_ACK = Buffer.from('b56205010200068a98c1', 'hex');

const readPackets = (packets) => {
  const epochs = [];
  const reader = createNmeaReader({
    onEpoch: ({sources, ...epoch}) => epochs.push(epoch),
    now: () => NOON_MS,
  });
  packets.forEach(reader.push);
  reader.flush();
  return {epochs, sky: reader.sky()};
};

const read = (...parts) => readPackets([bytesOf(...parts)]).epochs;

const gsa = (ids, systemId, pdop = 1.5) =>
  sentence(
    'GNGSA,A,3',
    Array.from({length: 12}, (_, i) => ids[i] ?? ''),
    pdop,
    '0.9,1.2',
    systemId,
  );

describe('a GGA', () => {
  test('of more than 82 characters is read to its last digit', () => {
    const [epoch] = read(LONG_GGA);
    expect(epoch.lat).toBeCloseTo(41.575030034167, 11);
    expect(epoch.lon).toBeCloseTo(-93.750597774833, 11);
    expect(epoch.h).toBeCloseTo(249.385, 9);
    expect(epoch).toMatchObject({
      secondOfDay: 49139.8,
      solution: 'fixed',
      satellites: 19,
      hdop: 0.7,
      correctionAgeS: 5.8,
      coarse: false,
    });
  });

  test.each([
    ['a lost digit', LONG_GGA.replace('4134', '134')],
    ['no checksum', LONG_GGA.replace('*6D', '')],
    ['half a checksum', LONG_GGA.replace('*6D', '*6')],
    ['no end', LONG_GGA.slice(0, 40)],
  ])('with %s is dropped, and the next is read', (_, damaged) => {
    expect(read(damaged, ggaAt(1)).map(({lat}) => lat)).toEqual([37.5]);
  });

  test('with any one character changed is dropped', () => {
    const star = LONG_GGA.indexOf('*');
    fc.assert(
      fc.property(fc.nat(star), fc.integer({min: 1, max: 255}), (at, flip) => {
        const bytes = bytesOf(LONG_GGA);
        bytes[at] ^= flip;
        expect(read(bytes)).toEqual([]);
      }),
    );
  });

  test('is read with a lower-case checksum, and with any line end or none', () => {
    const bare = LONG_GGA.trim().replace('6D', '6d');
    expect(read(bare, ggaAt(1).replace('\r', ''), ggaAt(2).trim())).toHaveLength(3);
  });

  test.each([
    [1, 'single'],
    [2, 'dgps'],
    [4, 'fixed'],
    [5, 'float'],
    [9, 'dgps'],
    [6, 'none'],
    [7, 'none'],
    [8, 'none'],
  ])('of quality %i is %s', (quality, solution) => {
    expect(read(ggaAt(0, {quality}))[0]).toMatchObject({
      solution,
      lat: solution === 'none' ? null : 37.5,
    });
  });

  test.each([
    ['a last position and quality 0', '120000,3730.0,N,12700.0,E,0'],
    ['no hemisphere', '120000,3730.0,,12700.0,E,4'],
    ['75 minutes', '120000,3775.0,N,12700.0,E,4'],
    ['latitude 95', '120000,9500.0,N,12700.0,E,4'],
    ['no time', ',3730.0,N,12700.0,E,4'],
  ])('with %s gives no position', (_, fields) => {
    const [epoch] = read(sentence('GPGGA', fields, '08,1.0,30.0,M,20.0,M,,'));
    expect(epoch).toMatchObject({solution: 'none', lat: null, lon: null, h: null});
  });

  test('gives the same height however it is split into altitude and separation', () => {
    fc.assert(
      fc.property(fc.integer({min: -110_000, max: 90_000}), (millimetres) => {
        expect(read(ggaAt(0, {h: 123.456, separationM: millimetres / 1000}))[0].h).toBeCloseTo(
          123.456,
          9,
        );
      }),
    );
  });

  test('gives back any position on Earth', () => {
    const degrees = (limit) => fc.double({min: -limit, max: limit, noNaN: true});
    fc.assert(
      fc.property(degrees(90), degrees(180), (lat, lon) => {
        const [epoch] = read(ggaAt(0, {lat, lon}));
        expect(epoch.lat).toBeCloseTo(lat, 10);
        expect(epoch.lon).toBeCloseTo(lon, 10);
      }),
    );
  });

  test('with no separation, few decimals and an invalid HDOP says so instead of guessing', () => {
    const [epoch] = read(
      sentence('GPGGA,120000,3730.00000,N,12700.00000,E,1,08,99.99,30.0,M,,M,,'),
    );
    expect(epoch).toMatchObject({h: null, hdop: null, correctionAgeS: null});
    expect(outputWarnings(epoch)).toEqual(['noHeight', 'noPrecision', 'coarse']);
  });
});

describe('precision', () => {
  const precisions = (...parts) => read(...parts).map(({vPrecM}) => vPrecM);

  test('comes from the sigmas of GST, not from its range error', () => {
    const [epoch] = read(ggaAt(40448), '$GNGST,231408.00,32,0.19,0.12,97,0.049,0.078,0.088*43');
    expect(epoch.hPrecM).toBeCloseTo(0.092114, 6);
    expect(epoch.vPrecM).toBe(0.088);
  });

  test('goes to the epoch of its own time when GST comes before GGA', () => {
    expect(precisions(gstAt(0, {vPrecM: 1}), ggaAt(0), gstAt(1, {vPrecM: 2}), ggaAt(1))).toEqual([
      1, 2,
    ]);
  });

  test('holds for five seconds and is then unknown', () => {
    expect(precisions(epochAt(0), ggaAt(0.2), ggaAt(5), ggaAt(5.2))).toEqual([
      0.02,
      0.02,
      0.02,
      null,
    ]);
  });

  test('holds over midnight', () => {
    expect(precisions(epochAt(43199), ggaAt(43200))).toEqual([0.02, 0.02]);
  });

  test('of a fix is not lent to the float solution after it', () => {
    expect(precisions(epochAt(0), ggaAt(1, {quality: 5}))).toEqual([0.02, null]);
  });

  test('of zero is unknown', () => {
    expect(read(epochAt(0, {hPrecM: 0, vPrecM: 0}))[0]).toMatchObject({hPrecM: null, vPrecM: null});
  });
});

describe('epochs', () => {
  test('are one for each time, however many sentences carry it', () => {
    const again = sentence(ggaAt(0).slice(1, -5).replace('GN', 'GP'));
    expect(
      read(epochAt(0), again, epochAt(0), epochAt(1)).map(({secondOfDay}) => secondOfDay),
    ).toEqual([43200, 43201]);
  });

  test('take their date from the receiver, and cross midnight without a new one', () => {
    const times = (date) =>
      read(ggaAt(43199), date, ggaAt(43201)).map(({timeMs}) => new Date(timeMs).toISOString());
    const expected = ['2023-12-31T23:59:59.000Z', '2024-01-01T00:00:01.000Z'];
    expect(times(sentence('GNZDA,235959.00,31,12,2023,,'))).toEqual(expected);
    expect(times(sentence('GNRMC,235959.00,A,3730.0,N,12700.0,E,0.0,,311223,,,R'))).toEqual(
      expected,
    );
  });

  test('count the satellites of every GSA when GGA stops at twelve', () => {
    const sets = [gsa([1, 2, 3, 4, 5, 6, 7, 8, 9], 1), gsa([1, 2, 3, 4, 5, 6], 3)];
    const capped = {satellites: 12};
    const epochs = read(ggaAt(0, capped), ...sets, ggaAt(1, capped), ...sets, ggaAt(9, capped));
    expect(epochs.map(({satellites, pdop}) => [satellites, pdop])).toEqual([
      [15, 1.5],
      [15, 1.5],
      [12, null],
    ]);
  });

  test('tell GPS alone from a mix whose satellites have the same numbers', () => {
    const log = bytesOf(
      ggaAt(0),
      gsa([1, 2], 1),
      gsa([], 3),
      ggaAt(1),
      gsa([1, 2], 1),
      gsa([3], 3),
    );
    const observations = runToEnd(readNmeaLog(log)).map((epoch) => observationFromEpochs([epoch]));
    expect(observations.map(({gpsOnly}) => gpsOnly)).toEqual([true, false]);
  });

  test('are the same however the stream is cut, with binary replies in it', () => {
    const stream = bytesOf(
      '0,M,,*5C\r\n',
      epochAt(0),
      UBX_ACK,
      gsa([4, 5], 1),
      '$$\0*',
      epochAt(1),
      LONG_GGA,
    );
    const whole = read(stream);
    expect(whole).toHaveLength(3);
    fc.assert(
      fc.property(packetsOf(stream), (packets) =>
        expect(readPackets(packets).epochs).toEqual(whole),
      ),
    );
  });

  test('survive any noise between sentences', () => {
    fc.assert(
      fc.property(fc.uint8Array({maxLength: 2000, size: 'max'}), (noise) => {
        expect(
          readPackets([noise, bytesOf(epochAt(0)), noise, bytesOf(epochAt(1))]).epochs,
        ).toHaveLength(2);
      }),
    );
  });

  test('of a log include the last, and leave out those with no position', () => {
    const log = Array.from({length: 200}, (_, second) =>
      epochAt(second, {quality: second < 50 ? 0 : 4}),
    );
    const epochs = runToEnd(readNmeaLog(bytesOf(log.join(''))));
    expect(epochs).toHaveLength(150);
    expect(epochs.at(-1)).toMatchObject({secondOfDay: 43399, vPrecM: 0.02});
  });
});

describe('the sky', () => {
  const skyOf = (...parts) => readPackets([bytesOf(...parts)]).sky;
  const gsvs = [
    sentence('GPGSV,1,1,03,17,73,154,44,46,40,200,,09,,,30,1'),
    '$GPGSV,2,2,06,17,73,154,31,30,41,131,28,6*6A',
    sentence('GAGSV,1,1,01,17,10,020,35,7'),
    sentence('GLGSV,1,1,01,66,50,300,40'),
  ];

  test('lists each satellite once, with its strongest signal and whether it is in use', () => {
    const sky = skyOf(ggaAt(0), gsa([17], 1), gsa([66], 2), ...gsvs);
    expect(sky.map(({name, signalDbHz, used}) => [name, signalDbHz, used])).toEqual([
      ['G17', 44, true],
      ['S33', null, false],
      ['G30', 28, false],
      ['E17', 35, false],
      ['R02', 40, true],
    ]);
    expect(sky[0]).toMatchObject({elevationDeg: 73, azimuthDeg: 154});
  });

  test('forgets satellites that are no longer reported', () => {
    expect(skyOf(ggaAt(0), ...gsvs, ggaAt(31), gsvs[3]).map(({name}) => name)).toEqual(['R02']);
  });
});
