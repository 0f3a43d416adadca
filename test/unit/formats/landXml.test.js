import fc from 'fast-check';
import {readLandXml} from '../../../src/formats/landxml/readLandXml.js';
import {Problem} from '../../../src/survey/problem.js';
import {findFaults} from '../../../src/survey/roads/findings.js';
import {roadOf} from '../../../src/survey/roads/road.js';
import {stationLabel} from '../../../src/survey/roads/stationText.js';
import {runToEnd} from '../../../src/survey/slices.js';
import {expectTheCurve, near, plain} from '../support/roads.js';

const GEOMETRY = `
  <Line dir="123" length="184.797969"><Start>1000 2000</Start><End>1175.314747 2058.438249</End></Line>
  <Spiral length="50" radiusStart="INF" radiusEnd="200" rot="cw" spiType="clothoid">
    <Start>1175.314747 2058.438249</Start><PI>1206.963 2068.988</PI><End>1222.016776 2076.199169</End>
  </Spiral>
  <Curve rot="cw" radius="200" length="133.149223">
    <Start>1222.016776 2076.199169</Start><Center>1135.609319 2256.570317</Center>
    <End>1314.970532 2168.085543</End>
  </Curve>
  <Spiral length="72" radiusStart="200" radiusEnd="INF" rot="cw" spiType="clothoid">
    <Start>1314.970532 2168.085543</Start><End>1338.830642 2235.907248</End>
  </Spiral>
  <Line length="222.659824"><Start>1338.830642 2235.907248</Start><End>1400 2450 0</End></Line>`;
const STRAIGHT = '<Line><Start>0 0</Start><End>1000 0</End></Line>';

const fileOf = ({
  geometry = GEOMETRY,
  inside = '',
  before = '',
  units = '<Metric linearUnit="meter"/>',
} = {}) =>
  `<?xml version="1.0"?><LandXML><Units>${units}</Units>${before}<Alignments>
    <Alignment name="A &amp; B" staStart="100."><CoordGeom>${geometry}</CoordGeom>${inside}</Alignment>
  </Alignments></LandXML>`;

const profileOf = (points, name = 'P') =>
  `<Profile><ProfAlign name="${name}">${points}</ProfAlign></Profile>`;

const read = (text) => runToEnd(readLandXml(text));
const designIn = (parts) => read(fileOf(parts)).designs[0];
const roadIn = (parts) => roadOf(designIn(parts).alignment);

const SPECKS = `<Spiral length="0"/>
  <Line length="0"><Start>1000 2000</Start><End>1000 2000</End></Line>
  <Curve rot="ccw" radius="50" length="0"><Start>1000 2000</Start><Center>1000 1950</Center><End>1000 2000</End></Curve>`;

test.each([
  ['as it is', (text) => text],
  ['with no lengths', (text) => text.replace(/ length="[^"]*"/g, '')],
  ['with no radius on its arc', (text) => text.replace(' radius="200"', '')],
  ['with a centre of zeros', (text) => text.replace('1135.609319 2256.570317', '0 0')],
  ['with no centre', (text) => text.replace(/<Center>.*<\/Center>/, '')],
  [
    'with a turn that its coordinates contradict',
    (text) => text.replace('"cw"', '"ccw"').replace('"cw"', '"ccw"'),
  ],
  ['with 0 for an infinite radius', (text) => text.replaceAll('INF', '0')],
  ['with a huge number for an infinite radius', (text) => text.replaceAll('INF', '1.79769E+308')],
  ['with elements of no length', (text) => text.replace('<CoordGeom>', `<CoordGeom>${SPECKS}`)],
  ['with a namespace prefix', (text) => text.replace(/<(\/?)(?=[A-Z])/g, '<$1lx:')],
  [
    'with an alignment in a comment',
    (text) => text.replace('<Alignments>', '<!-- <Alignment name="old"> --><Alignments>'),
  ],
  ['with decimal commas', (text) => text.replace(/(\d)\.(\d{3})/g, '$1,$2')],
  [
    'with a start given by name',
    (text) =>
      text
        .replace('<Start>1000 2000</Start>', '<Start pntRef="BP"/>')
        .replace(
          '</LandXML>',
          '<CgPoints><CgPoint name="BP">1000 2000 5</CgPoint></CgPoints></LandXML>',
        ),
  ],
])('a road reads the same %s', (_name, change) => {
  const {designs} = read(change(fileOf()));
  expect(designs).toMatchObject([{alignment: {name: 'A & B'}, findings: []}]);
  expectTheCurve(designs[0].alignment.elements);
});

test.each([
  ['USSurveyFoot', 1200 / 3937],
  ['foot', 0.3048],
])('a file in %s comes out in metres, stations and elevations too', (unit, scale) => {
  const road = roadIn({
    geometry: STRAIGHT,
    units: `<Imperial linearUnit="${unit}" elevationUnit="feet"/>`,
    inside: profileOf('<PVI>100 500</PVI><PVI>1100 600</PVI>'),
  });
  expect([road.start, road.pointAt(road.end).n, road.elevationAt(road.end)].map(Number)).toEqual(
    [100, 1000, 600].map((feet) => near(feet * scale, 5)),
  );
});

test('a roundabout that ends where it starts is a whole circle', () => {
  const road = roadIn({
    geometry:
      '<Curve rot="ccw" length="62.832"><Start>0 10</Start><Center>0 0</Center><End>0 10</End></Curve>',
  });
  expect(plain(road.pointAt(100 + 5 * Math.PI))).toEqual({n: near(10), e: near(0)});
});

test('a speck of an element does not swing the pegs beside it', () => {
  const speck = '<Line><Start>1000 0</Start><End>1000 0.001</End></Line>';
  const onward = '<Line><Start>1000 0.001</Start><End>2000 0.001</End></Line>';
  const road = roadIn({geometry: STRAIGHT + speck + onward});
  expect(plain(road.pointAt(1100, 10))).toEqual({n: near(1000), e: near(10)});
});

test('an unreadable profile is named, and leaves the road without elevations', () => {
  const {alignment, findings} = designIn({
    inside: profileOf('<PVI>100 1</PVI><PVI>300</PVI><PVI>900 2</PVI>'),
  });
  expect([alignment.profile, findings]).toEqual([[], [{kind: 'badProfile', name: 'P', number: 2}]]);
});

test('an irregular line is its straights', () => {
  const geometry =
    '<IrregularLine><Start>0 0</Start><End>30 50</End><PntList3D>0 0 1 30 40 2</PntList3D></IrregularLine>';
  expect(roadIn({geometry}).elements.map(({length}) => length)).toEqual(['50', '10']);
});

test('every design profile is offered, with each kind of curve', () => {
  const curves = `<PVI>100 10</PVI><ParaCurve length="40">200 12</ParaCurve>
    <UnsymParaCurve lengthIn="10" lengthOut="30">300 11</UnsymParaCurve>
    <CircCurve length="20" radius="-1000">400 12</CircCurve><PVI>500 11</PVI>`;
  const {alignment, profiles} = designIn({
    inside: profileOf(curves) + profileOf('<PVI>0 1</PVI><PVI>9 1</PVI>', 'Q'),
  });
  expect(profiles.map(({name}) => name)).toEqual(['P', 'Q']);
  expect(alignment.profile.slice(1, 4)).toEqual([
    {station: '200', elev: '12', lengthIn: '20', lengthOut: '20'},
    {station: '300', elev: '11', lengthIn: '10', lengthOut: '30'},
    {station: '400', elev: '12', radius: '1000'},
  ]);
});

test('equations are placed by their internal or their back station', () => {
  const inside =
    '<StaEquation staInternal="300" staAhead="5000"/><StaEquation staBack="5100" staAhead="7000"/>';
  const road = roadIn({geometry: STRAIGHT, inside});
  expect([299, 350, 450].map((station) => stationLabel(road, station))).toEqual([
    '0+299.000',
    '5+050.000',
    '7+050.000',
  ]);
});

test('another kind of spiral is named, and does not hold back the other alignments', () => {
  const bloss = GEOMETRY.replace('clothoid', 'bloss');
  const before = `<Alignments><Alignment name="Rail"><CoordGeom>${bloss}</CoordGeom></Alignment></Alignments>`;
  const {designs, refused} = read(fileOf({before}));
  expect(designs).toHaveLength(1);
  expect(refused.map(({name, problem}) => [name, problem.key, problem.params])).toEqual([
    ['Rail', 'landXml.spiralType', {type: 'bloss'}],
  ]);
});

test.each([
  ['landXml.noAlignment', '<LandXML><Surfaces/></LandXML>'],
  ['landXml.broken', fileOf().slice(0, 600)],
  ['landXml.broken', fileOf({inside: '<a>'.repeat(100_000)})],
  ['landXml.cutShort', fileOf().replace('</LandXML>', '')],
  ['landXml.badElement', fileOf().replace('1400 2450', 'x y')],
  ['landXml.badElement', fileOf().replace('radiusEnd="200"', 'radiusEnd="1e-9"')],
  ['landXml.unknownUnit', fileOf({units: '<Metric linearUnit="constructor"/>'})],
  ['roadFile.tooMany.elements', fileOf({geometry: STRAIGHT.repeat(1501)})],
])('refuses with %s (%#)', (key, text) => expect(() => read(text)).toThrow(key));

test('a damaged file gives a road with finite figures or a message, never a crash', () => {
  const text = fileOf({
    inside: `<StaEquation staInternal="300" staAhead="50"/>${profileOf('<PVI>100 1</PVI><CircCurve length="20">300 5</CircCurve><PVI>900 2</PVI>')}`,
  });
  const scrap = fc.constantFrom('', '0', '-', '<', '>', '"', '</', ' ', 'e99', '<!--');
  fc.assert(
    fc.property(fc.nat(text.length), fc.nat(12), scrap, (at, cut, put) => {
      try {
        for (const {alignment} of read(text.slice(0, at) + put + text.slice(at + cut)).designs) {
          expect(JSON.stringify([alignment, findFaults(alignment)])).not.toMatch(/NaN|Infinity/);
        }
      } catch (error) {
        if (!(error instanceof Problem)) throw error;
      }
    }),
    {numRuns: 600},
  );
});
