import {medianOf} from '../../../../src/survey/numbers.js';
import {boundsOf, centreOf} from '../../../../src/survey/plan/bounds.js';
import {roundLength} from '../../../../src/survey/plan/camera.js';
import {roughDistance} from '../../../../src/survey/plane.js';
import {across, fieldOf, INKS, scaleToFit, upward} from './paper.js';

const CLEARANCE_MM = 22;
const DISTANT_M = 2000;
const DISTANT_RATIO = 10;
const WIDEST_GRID_MM = 100;
const TICK_MM = 2;

/** Returns `isOnSite(place)`. One mistyped coordinate must not shrink the whole site to a speck. */
export const siteOf = (places) => {
  const centre = {n: medianOf(places.map(({n}) => n)), e: medianOf(places.map(({e}) => e))};
  const distanceOf = (place) => roughDistance(centre, place);
  const distances = Float64Array.from(places, distanceOf).sort();
  const firstDistant = distances.find(
    (metres, i) =>
      i > places.length / 2 && metres > DISTANT_M && metres > DISTANT_RATIO * distances[i - 1],
  );
  return (place) => distanceOf(place) < (firstDistant ?? Infinity);
};

/** `places` in the middle of a paper, at the largest usual scale that holds them. */
export const viewOn = (paper, places) => {
  const field = fieldOf(paper);
  const bounds = boundsOf(places.length > 0 ? places : [{n: 0, e: 0}]);
  const scale = Math.max(
    scaleToFit(bounds.maxE - bounds.minE, field.width - 2 * CLEARANCE_MM),
    scaleToFit(bounds.maxN - bounds.minN, field.height - 2 * CLEARANCE_MM),
  );
  const metresPerMm = scale / 1000;
  const centre = centreOf(bounds);
  const origin = {
    n: centre.n - (field.y + field.height / 2) * metresPerMm,
    e: centre.e - (field.x + field.width / 2) * metresPerMm,
  };
  const toPaper = ({n, e, elev}) => ({
    x: (e - origin.e) / metresPerMm,
    y: (n - origin.n) / metresPerMm,
    elev,
  });
  return {paper, field, scale, origin, toPaper};
};

/** The round coordinates along one side of the field, clear of its corners, as `{value, mm}`. */
const ticksAlong = (scale, zero, fromMm, lengthMm) => {
  const metresPerMm = scale / 1000;
  const step = roundLength(WIDEST_GRID_MM * metresPerMm);
  const first = Math.ceil((zero + (fromMm + CLEARANCE_MM) * metresPerMm) / step);
  const last = Math.floor((zero + (fromMm + lengthMm - CLEARANCE_MM) * metresPerMm) / step);
  return Array.from({length: last - first + 1}, (_, i) => (first + i) * step).map((value) => ({
    value,
    mm: (value - zero) / metresPerMm,
  }));
};

const ticksOf = ({field, scale, origin}) => ({
  eastings: ticksAlong(scale, origin.e, field.x, field.width),
  northings: ticksAlong(scale, origin.n, field.y, field.height),
});

/** The strokes of the grid: a tick on each side of the field, and a cross where two lines meet. */
export const gridPaths = (view) => {
  const {eastings, northings} = ticksOf(view);
  const {x: left, y: foot, width, height} = view.field;
  return [
    ...eastings.flatMap(({mm: x}) => [
      upward(x, foot, TICK_MM),
      upward(x, foot + height, -TICK_MM),
    ]),
    ...northings.flatMap(({mm: y}) => [
      across(left, y, TICK_MM),
      across(left + width, y, -TICK_MM),
    ]),
    ...eastings.flatMap(({mm: x}) =>
      northings.flatMap(({mm: y}) => [
        across(x - TICK_MM, y, 2 * TICK_MM),
        upward(x, y - TICK_MM, 2 * TICK_MM),
      ]),
    ),
  ];
};

export const drawGrid = (pen, t, view) => {
  const {eastings, northings} = ticksOf(view);
  const {field} = view;
  const style = {size: 2.2, align: 'centre'};
  gridPaths(view).forEach((spots) => pen.path(INKS.grid, spots));
  for (const {value, mm: x} of eastings) {
    pen.text(INKS.grid, {x, y: field.y + 2 * TICK_MM}, `${t('coordinate.e')} ${value}`, style);
  }
  for (const {value, mm: y} of northings) {
    pen.text(INKS.grid, {x: field.x + 2 * TICK_MM, y}, `${t('coordinate.n')} ${value}`, {
      ...style,
      upright: true,
    });
  }
};
