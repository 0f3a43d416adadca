import {storedMetres} from '../../survey/decimal.js';
import {MAX_ROWS} from '../../survey/records/stakeout.js';
import {byStation} from '../../survey/roads/search.js';
import {childrenOf, tagOf, wordsOf} from './nodes.js';

const parabola = (lengthIn, lengthOut) => ({
  lengthIn: storedMetres(lengthIn),
  lengthOut: storedMetres(lengthOut),
});

/** The angle between the grades that meet at `vips[i]`. */
const bendRad = (vips, i) => {
  const slope = (from, to) => Math.atan((to.elev - from.elev) / (to.station - from.station));
  if (!vips[i - 1] || !vips[i + 1]) return 0;
  return Math.abs(slope(vips[i], vips[i + 1]) - slope(vips[i - 1], vips[i]));
};

const CURVES = new Map([
  ['PVI', () => ({})],
  ['ParaCurve', (size) => size('length') && parabola(size('length').div(2), size('length').div(2))],
  [
    'UnsymParaCurve',
    (size) =>
      size('lengthIn') && size('lengthOut') && parabola(size('lengthIn'), size('lengthOut')),
  ],
  [
    'CircCurve',
    (size, angleRad) => {
      if (size('radius') > 0) return {radius: storedMetres(size('radius'))};
      if (!angleRad) return {};
      return size('length') && {radius: storedMetres(size('length').div(angleRad))};
    },
  ],
]);

const readProfile = (profile, context) => {
  const name = profile.attributes.name ?? '';
  const leftOut = (kind, details) => ({name, vips: [], finding: {kind, name, ...details}});
  const nodes = profile.children.filter((node) => CURVES.has(tagOf(node)));
  if (nodes.length > MAX_ROWS.profile) return leftOut('longProfile', {max: MAX_ROWS.profile});

  const points = nodes.map(wordsOf).map(([station, elev]) => ({
    station: storedMetres(context.length(station)),
    elev: storedMetres(context.elevation(elev)),
  }));
  const vips = nodes.map((node, i) => {
    const size = (attribute) => context.length(node.attributes[attribute])?.abs();
    const curve = CURVES.get(tagOf(node))(size, bendRad(points, i));
    return curve && points[i].station && points[i].elev ? {...points[i], ...curve} : null;
  });
  if (vips.includes(null)) return leftOut('badProfile', {number: vips.indexOf(null) + 1});
  return {name, vips: vips.sort(byStation)};
};

/**
 * The design profiles of an Alignment node, as `{name, vips}`; ground lines are not among them. One
 * that cannot be used has no points and a `finding`, and the road can still be staked in plan.
 */
export const readProfiles = (alignment, context) =>
  childrenOf(alignment, 'Profile')
    .flatMap((profile) => childrenOf(profile, 'ProfAlign'))
    .map((profile) => readProfile(profile, context));
