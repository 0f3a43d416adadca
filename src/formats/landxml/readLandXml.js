import {roughDistance} from '../../survey/plane.js';
import {Problem} from '../../survey/problem.js';
import {MAX_DESIGN_NAME} from '../../survey/records/stakeout.js';
import {chainElements, endOf, newAlignment} from '../../survey/roads/elements.js';
import {roadOf} from '../../survey/roads/road.js';
import {ROUNDING_M} from '../../survey/roads/search.js';
import {steadyShortElements} from '../../survey/roads/shortElements.js';
import {stationJumps} from '../../survey/roads/statedStations.js';
import {createContext} from './context.js';
import {readEquations} from './equations.js';
import {readHorizontal} from './horizontal.js';
import {childrenOf, firstNamed, nodesNamed} from './nodes.js';
import {readProfiles} from './vertical.js';

const MAX_ALIGNMENTS = 2000;

const TAIL_CHARACTERS = 65536;

/** Any other element that misses its end point shows as a gap before the next. */
const endFinding = (drafts, road) => {
  const {end} = drafts.at(-1);
  const reached = endOf(road.elements.at(-1));
  const metres = roughDistance(reached, end);
  return metres > ROUNDING_M && {kind: 'gap', station: road.end, metres};
};

const isWhole = (text) => /[/:]LandXML\s*>/.test(text.slice(-TAIL_CHARACTERS));

const hasSuperelevation = (node) =>
  childrenOf(node, 'Superelevation').some(({children}) => children.length > 0);

const readAlignment = (node, name, context) => {
  const drafts = readHorizontal(node, context);
  const startStation = context.length(node.attributes.staStart) ?? drafts[0]?.statedStation ?? 0;
  const allProfiles = readProfiles(node, context);
  const profiles = allProfiles.filter(({vips}) => vips.length > 1);
  const alignment = newAlignment({
    name,
    elements: chainElements(steadyShortElements(drafts), startStation),
    profile: profiles[0]?.vips ?? [],
    equations: readEquations(node, context),
  });
  const [jump] = alignment.equations.length === 0 ? stationJumps(drafts, startStation) : [];
  const findings = [
    !context.unit && {kind: 'noUnits'},
    endFinding(drafts, roadOf(alignment)),
    jump && {kind: 'stationJump', station: jump.station, metres: jump.ahead},
    hasSuperelevation(node) && {kind: 'superelevation'},
    allProfiles.find(({finding}) => finding)?.finding,
  ];
  return {alignment, profiles, findings: findings.filter(Boolean)};
};

/**
 * Sliceable work that gives `{designs, refused, epsg}`, in metres. A design is `{alignment,
 * profiles, findings}`; its alignment has the first of the profiles. An alignment that cannot be
 * staked is `refused` as `{name, problem}`, and does not hold the others back.
 */
export function* readLandXml(text) {
  const context = createContext(text);
  const designs = [];
  const refused = [];
  for (const node of nodesNamed(text, 'Alignment')) {
    const number = designs.length + refused.length + 1;
    if (number > MAX_ALIGNMENTS) throw new Problem('landXml.tooMany', {max: MAX_ALIGNMENTS});
    const title = node.attributes.name || node.attributes.desc || String(number);
    const name = title.slice(0, MAX_DESIGN_NAME);
    try {
      designs.push(readAlignment(node, name, context));
    } catch (problem) {
      if (!(problem instanceof Problem)) throw problem;
      refused.push({name, problem});
    }
    yield node.pos / text.length;
  }
  if (!isWhole(text)) throw new Problem('landXml.cutShort');
  if (designs.length === 0) throw refused[0]?.problem ?? new Problem('landXml.noAlignment');
  const epsg = Number(firstNamed(text, 'CoordinateSystem')?.attributes.epsgCode) || null;
  return {designs, refused, epsg};
}
