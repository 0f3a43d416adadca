import {formatMetres} from '../../utils/format.js';
import {keyedCrsId} from '../frame/index.js';
import {isCheck} from '../observations.js';
import {mapping} from '../slices.js';
import {createPointSource} from './pointSource.js';

/** What a point's label can hold, each with a switch. */
export const LABEL_PARTS = [
  {key: 'label/name', labelKey: 'plan.names', visible: true, of: ({name}) => name},
  {key: 'label/code', labelKey: 'plan.codes', visible: false, of: ({code}) => code},
  {
    key: 'label/elev',
    labelKey: 'plan.elevations',
    visible: false,
    of: ({elev}) => elev != null && formatMetres(elev),
  },
];

const labelOf = (point, isOn) =>
  LABEL_PARTS.map((part) => isOn(part) && part.of(point))
    .filter(Boolean)
    .join('\n');

const MINE = {key: 'points/mine', labelKey: 'plan.myPoints', ink: 'brand', symbol: 'dot'};
const TEAM = {key: 'points/team', labelKey: 'plan.teamPoints', ink: 'info', symbol: 'circle'};
const SYMBOL_BY_KIND = {control: 'triangle', staked: 'cross'};

/** `restyle(point)` may give an `{ink, symbol}` in place of the usual ones. */
export const createJobPointSource = ({frame, uid, restyle}) => {
  const crewOf = (point) => (point.createdBy === uid ? MINE : TEAM);
  return createPointSource({
    key: 'points',
    labelKey: 'plan.jobPoints',
    layers: [MINE, TEAM],
    omits: isCheck,
    layerOf: crewOf,
    styleOf: (point) => {
      const {ink, symbol} = crewOf(point);
      return {ink, symbol: SYMBOL_BY_KIND[point.kind] ?? symbol, ...restyle?.(point)};
    },
    labelOf,
    hitOf: (point) => {
      const {n, e, elev, name} = point;
      const design = {crsId: keyedCrsId(frame), n, e};
      return {type: 'point', n, e, elev, name, design, point: {...point, origin: 'job'}};
    },
  });
};

const REFERENCE_STYLE = {ink: 'warning', symbol: 'triangle'};

/** A source of reference `points` that are in the job's frame already. Sliceable work. */
export function* buildReferenceSource({key, name, points}) {
  const source = createPointSource({
    key,
    name,
    layers: [],
    styleOf: () => REFERENCE_STYLE,
    labelOf,
    hitOf: (point) => {
      const {n, e, elev = null, design} = point;
      return {type: 'point', n, e, elev, name: point.name, design, point};
    },
  });
  yield* mapping(points, (point) => source.update({changed: [point]}));
  return source;
}
