import {Problem} from '../../survey/problem.js';
import {METRES_IN} from '../../survey/units.js';
import {childOf, firstNamed, nodesNamed, numberOf, tagOf, wordsOf} from './nodes.js';

const METRES_PER_UNIT = new Map([
  ['millimeter', METRES_IN.mm],
  ['centimeter', METRES_IN.cm],
  ['meter', METRES_IN.m],
  ['kilometer', METRES_IN.km],
  ['inch', METRES_IN.in],
  ['foot', METRES_IN.ft],
  ['internationalfoot', METRES_IN.ft],
  ['ussurveyfoot', METRES_IN.usft],
  ['mile', METRES_IN.ft.times(5280)],
]);
const MOST_REFERENCES = 8;
const FARTHEST_M = 1e9;

const unitKey = (name) =>
  name
    .toLowerCase()
    .replace(/\s/g, '')
    .replace('metre', 'meter')
    .replace('feet', 'foot')
    .replace(/s$/, '');

const scaleOf = (unit) => {
  const scale = METRES_PER_UNIT.get(unitKey(unit));
  if (!scale) throw new Problem('landXml.unknownUnit', {unit});
  return scale;
};

const readUnits = (text) => {
  const units = firstNamed(text, 'Units');
  const system = units && (childOf(units, 'Metric') ?? childOf(units, 'Imperial'));
  if (!system) return {unit: null, linear: METRES_IN.m, vertical: METRES_IN.m};
  const {linearUnit, elevationUnit} = system.attributes;
  const imperial = tagOf(system) === 'Imperial';
  const unit = linearUnit || (imperial ? 'foot' : 'meter');
  // The schema defaults elevationUnit to metres even for a file in feet, and has no survey foot.
  const ownUnit = elevationUnit && !imperial;
  return {unit, linear: scaleOf(unit), vertical: scaleOf(ownUnit ? elevationUnit : unit)};
};

const inMetres = (scale) => (word) => {
  const metres = numberOf(word)?.times(scale);
  return metres?.abs().lt(FARTHEST_M) ? metres : null;
};

/** Reads a file's lengths, elevations and points in metres. Each is null where it is unreadable. */
export const createContext = (text) => {
  const {unit, linear, vertical} = readUnits(text);
  const length = inMetres(linear);
  let namedPoints;

  const nodeNamed = (name) => {
    namedPoints ??= new Map(
      Array.from(nodesNamed(text, 'CgPoint'), (node) => [node.attributes.name, node]),
    );
    return namedPoints.get(name);
  };

  const pointFrom = ([northing, easting]) => {
    const [n, e] = [length(northing), length(easting)];
    return n && e ? {n, e} : null;
  };

  const point = (node, depth = 0) => {
    if (!node || depth > MOST_REFERENCES) return null;
    const {pntRef} = node.attributes;
    return pointFrom(wordsOf(node)) ?? (pntRef ? point(nodeNamed(pntRef), depth + 1) : null);
  };

  const pointNamed = (name) => point(nodeNamed(name));
  return {unit, length, elevation: inMetres(vertical), point, pointFrom, pointNamed};
};
