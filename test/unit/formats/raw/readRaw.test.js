import fc from 'fast-check';
import {rawRecords, readRaw, sniffRaw} from '../../../../src/formats/raw/index.js';
import {createDeriver, resolveFrame} from '../../../../src/survey/frame/index.js';
import {Problem} from '../../../../src/survey/problem.js';
import {runToEnd} from '../../../../src/survey/slices.js';
import {expectNear} from '../../support/totalStation.js';
import {FILES, sdrHeader, sdrRecord} from './files.js';

const D = {n: 980, e: 2050, elev: 49};

const read = (lines, end = '\r\n') => runToEnd(readRaw(lines.join(end)));
const last = (lines) => read(lines).points.at(-1);
const keys = (items) => items.map(({key}) => key.replace('rawFile.', ''));
const edited = (kind, from, to) => FILES[kind].map((line) => line.replace(from, to));

const storedIn = (crsId, raw) => {
  let count = 0;
  const {points, setups} = rawRecords(raw, {
    crsId,
    onJobGrid: crsId != null,
    newId: () => `id${++count}`,
  });
  const get = (id) => [...points, ...setups].find((record) => record.id === id);
  const frame = resolveFrame({crsId: crsId ?? 'SITE', geoidKind: 'none'});
  return points.map(createDeriver({frame, getPoint: get, getSetup: get}).derive);
};

describe.each(Object.keys(FILES))('%s', (kind) => {
  test.each(['\n', '\r', '\r\n', '\r\r\r\n', '  \n\n'])(
    'reduces a traverse with lines ending %j',
    (end) => {
      const raw = read([...FILES[kind], '\x1a'], end);
      expect(raw).toMatchObject({kind, problems: [], notices: []});
      expect(raw.points.map(({name}) => name).sort()).toEqual(['A', 'B', 'C', 'D']);
      expectNear(raw.points[3], D);
      expect(raw.points[3].code).toBe('KERB');
    },
  );

  test('its stored readings and setups give the coordinates of the preview', () => {
    const point = storedIn(null, read(FILES[kind])).at(-1);
    expect(point).toMatchObject({solution: 'ts', observation: {source: 'ts'}});
    expectNear(point, D);
  });

  test('damage gives finite points or a Problem', () => {
    const text = FILES[kind].join('\n');
    const junk = fc.oneof(
      fc.string({maxLength: 4}),
      fc.constantFrom(',', '\n', '-', '__proto__', '9'.repeat(30)),
    );
    fc.assert(
      fc.property(
        fc.nat(text.length),
        fc.oneof(fc.nat(12), fc.nat(900)),
        junk,
        (at, cut, added) => {
          try {
            const raw = runToEnd(readRaw(text.slice(0, at) + added + text.slice(at + cut), kind));
            for (const {n, e} of storedIn(null, raw)) {
              expect(`${n} ${e}`).toMatch(/^[-\d.]+ [-\d.]+$/);
            }
          } catch (error) {
            if (!(error instanceof Problem)) throw error;
          }
        },
      ),
      {numRuns: 400},
    );
  });
});

test.each(['name,n,e\nA,1,2', '110001,5,6\n110002,7,8', 'SS,1,2,3\nST,4,5,6', '$GPGGA,,*56', ''])(
  '%j is not a raw file',
  (text) => {
    expect(sniffRaw(text)).toBeNull();
  },
);

describe('units are read as the file declares', () => {
  const sdr = (flags, hz, zenith) => [
    sdrHeader(flags),
    sdrRecord('09F1', ['A', 'P'], [100, zenith, hz]),
  ];
  const nikon = (unit, hz, zenith) => [
    `CO,Angle Units: ${unit}`,
    'ST,A,,,,0,0,0',
    `SS,P,0,100,${hz},${zenith},09:00:00,`,
  ];

  // Each is 100 m at 22°30′, level.
  test.each([
    [['110001+0000000P 21.324+02230000 22.324+09000000 31..00+00100000']],
    [['110001+0000000P 21.323+02250000 22.323+09000000 31..06+01000000']],
    [['110001+0000000P 21.322+02500000 22.322+10000000 31..08+10000000']],
    [['110001+0000000P 21.325+04000000 22.325+16000000 31..01+00328084']],
    [
      [
        '*110001+000000000000000P 21.322+0000000002500000 22.322+0000000010000000 32..07+0000000003280840',
      ],
    ],
    [sdr('111111', 22.5, 90)],
    [sdr('211111', 25, 100)],
    [sdr('311111', 400, 1600)],
    [['UNITS   M,D', 'SS      P,0,', 'SD      22.3000,90,100']],
    [['UNITS   F,G', 'SS      P,0,', 'SD      25,100,328.084']],
    [['MO,AD0,UN0,AU0', 'SS,OPA,FPP,AR22.3,ZE90,SD328.084']],
    [['MO,AD0,UN2,AU1', 'SS,OPA,FPP,AR25,VA0,SD328.0833']],
    [['MO,AD1,UN1,AU0', 'SS,OPA,FPP,AZ202.3000,CE0,HD100']],
    [['MO,AD0,UN1,AU0', 'SS,OPA,FPP,BRN22.3000E,ZE90,HD100']],
    [['MO,AD0,UN1,AU0', 'SS,OPA,FPP,AL337.3000,ZE90,SD100']],
    [['MO,AD0,UN1,AU0', 'SS,OPA,FPP,DL157.3000,ZE90,SD100']],
    [nikon('DDDMMSS', '22.3000', 90)],
    [nikon('Gons', 25, 100)],
    [nikon('Mils', 400, 1600)],
    [['CO,Zero VA: Compass', ...nikon('DDDMMSS', '22.3000', '-0.0000')]],
  ])('%j', (lines) => {
    expectNear(last(lines), {n: 92.388, e: 38.2683, elev: 0.0007}, 0.0001);
    expect(keys(read(lines).notices)).toContain('assumedStation');
  });

  test('the two feet differ over a state-plane coordinate', () => {
    const northing = (unit) => last([`MO,AD0,UN${unit}`, 'SP,PN1,N 3937000,E 0']).n;
    expect([northing(0), northing(2)]).toEqual(['1199997.6', '1200000']);
  });

  test('an unknown unit refuses the file, and a missing one is pointed out', () => {
    expect(() => read(edited('nikon', 'DDDMMSS', 'Radians'))).toThrow('rawFile.unknownUnit');
    expect(keys(read(edited('rw5', /^MO.*/, '')).notices)).toEqual(['noUnits']);
  });
});

describe('coordinates', () => {
  test.each([
    [
      [
        '*110001+0000000000000P 1 81..10+0000000200000123 82..10-0000000000001500 83..10+00000000000-----',
      ],
      {name: 'P 1', n: '-1.500', e: '200000.123', elev: null},
    ],
    [
      ['\x02', sdrHeader('111121'), sdrRecord('08KI', ['P'], [1.5, 2.5]), '\x0300000'],
      {n: '2.5', e: '1.5', elev: null},
    ],
    [
      [
        sdrHeader('111111'),
        `08KI${' '.repeat(9)}기준점1${sdrRecord('', [], [551000.5, 198000.5, 7, '맨홀'])}`,
      ],
      {name: '기준점1', n: '551000.5', e: '198000.5', code: '맨홀'},
    ],
    [
      [sdrHeader('111111'), sdrRecord('08KI', ['기준점12'], [551000.5, 198000.5])],
      {name: '기준점12', n: '551000.5'},
    ],
    [
      [
        '00NMSDR20     V03-05    01-Mar-26 09:00 111111',
        '08TP001212.3456780-7.65432101.00000000PEG',
      ],
      {name: '0012', n: '12.345678', e: '-7.654321', code: 'PEG'},
    ],
    [
      ['MO,AD0,UN1', 'GPS,PN7,LA37.3,LN127.0,EL60,--', '--GS,PN7,N 5.5,E 6.5,EL7.5,--5/8", bent'],
      {name: '7', n: '5.5', code: '5/8", bent'},
    ],
    [['MO,AD0,UN1', 'SP,PN__proto__,N1,E2'], {name: '__proto__', n: '1', e: '2'}],
  ])('%j', (lines, point) => {
    expect(read(lines)).toMatchObject({points: [point], problems: []});
  });

  test('the instrument’s own win, and keep their readings only where the two agree', () => {
    const stating = (n) => read([...FILES.sdr, sdrRecord('08TP', ['D'], [n, 2050, 49])]);
    expect(stating(980.001).points.at(-1).n).toBe('980.001');
    const [agreeing, differing] = [980.001, 985].map((n) =>
      storedIn('KR-TM-CENTRAL', stating(n)).at(-1),
    );
    expect([agreeing.solution, differing.solution]).toEqual(['ts', 'keyed']);
    expectNear(agreeing, D);
    expectNear(differing, {...D, n: 985});
  });
});

describe('shots', () => {
  test('take the job’s scale on its grid, or else the file’s own', () => {
    // 198 km from the central meridian the scale is 1.000483, less 8 ppm for 50 m of height.
    const onGrid = read(edited('rw5', ',N 1', ',N 551'));
    expectNear(storedIn('KR-TM-CENTRAL', onGrid).at(-1), {e: 2050.0238});
    const scaled = read(edited('rw5', 'SF1.00000000', 'SF0.9996'));
    expectNear(storedIn('KR-TM-CENTRAL', scaled).at(-1), {e: 2049.98});
  });

  test('sets of both faces become one point, also when the circle moves between them', () => {
    const set = (zero, slope) => [
      `BD,OPA,FPB,AR${zero},ZE90,SD100`,
      `FD,OPA,FPC,AR${zero + 90}.0020,ZE90,SD${slope}`,
      `FR,OPA,FPC,AR${zero + 269}.5940,ZE270,SD${slope}`,
      `BR,OPA,FPB,AR${zero + 180},ZE270,SD100`,
    ];
    const raw = read([...FILES.rw5.slice(0, 6), ...set(0, 50.004), ...set(60, 49.996)]);
    expect(raw.points).toHaveLength(3);
    for (const point of [raw.points[2], storedIn(null, raw)[2]]) {
      expectNear(point, {n: 1000, e: 2050}, 1e-5);
    }
  });

  test('an offset moves the shot before it', () => {
    const raw = read([...FILES.gts7, 'OFFSET  1.000,2.000,0.300']);
    for (const point of [raw.points[3], storedIn(null, raw)[3]]) {
      expectNear(point, {n: 979, e: 2048, elev: 49.3});
    }
  });

  test('a reduced SDR record is oriented and runs from mark to mark', () => {
    const lines = [...FILES.sdr, sdrRecord('09MC', ['C', 'E'], [10, 90, 90])];
    expectNear(last(lines), {n: 1000, e: 2060, elev: 49.5});
  });

  test.each([
    ['nikon', 'ST,C,,A,,1.500', 'ST,C,,A,,1.5x0', ['badNumber', 'damagedSetup']],
    ['nikon', 'ST,C,', 'ST,X,', ['unknownStation']],
    ['nikon', '20.000,270.0000', '20.000,270.7500', ['badAngle']],
    ['nikon', '2.000,20.000', '2.000,', ['noDistance']],
    ['rw5', 'BPA,BS270.0000', 'BPX,BS', ['noOrientation']],
    ['gsi', '31..00+00020000 71....+0000KERB ', '31..00+0002', ['damagedLine']],
    ['gts7', 'D,2.000', 'D,two', ['badNumber', 'noName']],
  ])('in %s, %j as %j leaves the shot out and says why', (kind, from, to, reasons) => {
    const {points, problems} = read(edited(kind, from, to));
    expect(points.map(({name}) => name)).not.toContain('D');
    expect(keys(problems)).toEqual(reasons);
    expect(problems.at(-1).line).toBe(FILES[kind].length);
  });

  test('the sights of a GSI free station are not reduced from the station before it', () => {
    const {points, problems} = read([
      FILES.gsi[1],
      '110002+0000000C 21.324+09000000 22.324+09000000 31..00+00050000 81..00+02050000 82..00+01000000',
      '110003+0000000A 21.324+01200000 22.324+09000000 31..00+00030000',
      '110004+0000000F 84..10+02030000 85..10+01000000 86..10+00050000',
    ]);
    expect(points.map(({name}) => name)).toEqual(['A', 'C', 'F']);
    expect(keys(problems)).toEqual(['stationSight']);
  });

  test('an azimuth that the coordinates contradict is pointed out', () => {
    expect(keys(read(edited('nikon', '270.0000,0.0000', '180.0000,0.0000')).notices)).toEqual([
      'azimuthDiffers',
    ]);
  });
});
