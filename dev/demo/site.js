// A made-up site around the spot where the simulated rover starts.
import {createDxfWriter} from '../../src/formats/dxf/writer.js';
import {storedMetres} from '../../src/survey/decimal.js';
import {elementsFromIps} from '../../src/survey/roads/ipTable.js';

export const CRS_ID = 'KR-TM-CENTRAL';

const ORIGIN = {n: 551796, e: 198056};

export const groundAt = ({n, e}) => {
  const [north, east] = [n - ORIGIN.n, e - ORIGIN.e];
  const elev =
    31.7 + 0.012 * east + 0.03 * north + 0.35 * Math.sin(north / 5) * Math.cos(east / 23);
  return {n: storedMetres(n), e: storedMetres(e), elev: elev.toFixed(3)};
};

/** The ground so many metres east and north of the site's origin. */
export const spot = (east, north) => groundAt({n: ORIGIN.n + north, e: ORIGIN.e + east});

export const CONTROL = [spot(2, 1), spot(70, -14), spot(64, 48), spot(-28, 36)].map((at, i) => ({
  name: `BM${i + 1}`,
  code: 'BM',
  ...at,
}));

export const PILES = [spot(30, 26), spot(46, 26), spot(46, 38), spot(30, 38)].map((at, i) => ({
  ...at,
  name: `PILE${i + 1}`,
  code: '',
  elev: '33',
}));

export const designDrawing = () => {
  const writer = createDxfWriter();
  writer.layer('PLOT', 1);
  writer.layer('NEW-BUILDING', 5);
  const plot = [spot(-24, 8), spot(58, 14), spot(58, 44), spot(-24, 44)];
  writer.polyline('PLOT', plot, {closed: true});
  writer.polyline('NEW-BUILDING', PILES, {closed: true, elev: 33});
  writer.circle('NEW-BUILDING', spot(20, 34), 3);
  writer.text('NEW-BUILDING', spot(38, 32), '신축 A동', {height: 1.5, align: 'centre'});
  return writer.toBytes();
};

const IPS = [
  spot(-20, -30),
  {...spot(50, -34), radius: '150', aIn: '55', aOut: '55'},
  spot(120, -8),
].map(({elev, ...ip}) => ip);

export const ROAD = {
  name: 'Access road',
  crsId: CRS_ID,
  ips: IPS,
  elements: elementsFromIps(IPS),
  profile: [
    {station: '0', elev: '30.8'},
    {station: '70', elev: '31.2', lengthIn: '20', lengthOut: '20'},
    {station: '145', elev: '32.9'},
  ],
  crossFalls: [{station: '0', left: '-2', right: '-2'}],
  equations: [],
};

/** Topo shots as `[code, place, line marks]`, in the order walked. */
export const FEATURES = [
  ...[-20, 0, 20, 40, 60].flatMap((east) => [
    ['EP', east, -3 + east / 20],
    ['CL', east, -6.5 + east / 20],
    ['EP2', east, -10 + east / 20],
  ]),
  ['KB', 8, 18],
  ['KB', 8, 6],
  ['KB', 9.757, 1.757, {arc: true}],
  ['KB', 14, 0, {end: true}],
  ['BLD', -16, 14],
  ['BLD', -2, 14],
  ['BLD', -2, 24],
  ['BLD', -16, 24, {close: true}],
  ...[-22, -4, 14].map((east) => ['FN', east, 41]),
  ['MH', 10, -7],
  ['MH', 50, -5],
  ['PP', 28, 2],
  ['LP', -10, 0],
  ...[18, 30, 42, 52].map((east) => ['GL', east, 12 + (east % 7)]),
].map(([code, east, north, line]) => [code, spot(east, north), line]);

/** Shot by total station from BM1. */
export const TREES = [spot(-12, 32), spot(-3, 34), spot(7, 30)];
