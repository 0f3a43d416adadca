import {boundsAround, emptyBounds, extend, isPlaced} from './bounds.js';
import {createBoxIndex} from './boxIndex.js';
import {boundsOfView} from './camera.js';
import {createCells} from './pen.js';
import {RANK} from './scene.js';

const MAX_SYMBOLS = 1500;
const MAX_SPECKS = 6000;
const MAX_LABELLED = 500;
const LABEL = {size: 12, gap: 9, ink: 'text'};

const createPointTable = () => {
  const table = {
    index: createBoxIndex(),
    bounds: emptyBounds(),
    slots: new Map(),
    points: [],
    eastings: [],
    northings: [],
  };
  const {index, slots, points, eastings, northings} = table;

  const remove = (id) => {
    if (!slots.has(id)) return;
    points[slots.get(id)] = null;
    slots.delete(id);
    table.bounds = null;
  };

  const put = (point) => {
    const e = Number(point.e);
    const n = Number(point.n);
    const slot = slots.get(point.id);
    if (isPlaced(point) && eastings[slot] === e && northings[slot] === n) {
      points[slot] = point;
      return;
    }
    remove(point.id);
    if (!isPlaced(point)) return;
    slots.set(point.id, points.push(point) - 1);
    eastings.push(e);
    northings.push(n);
    index.add(e, n, e, n);
    if (table.bounds) extend(table.bounds, e, n);
  };

  return Object.assign(table, {put, remove});
};

const measure = ({points, eastings, northings}) =>
  points.reduce(
    (bounds, point, slot) => (point ? extend(bounds, eastings[slot], northings[slot]) : bounds),
    emptyBounds(),
  );

/**
 * A source of points that can change one at a time, at a cost that does not grow with their number.
 * Of a point, `layerOf` gives one of `layers`, `styleOf` its `{ink, symbol}`, `labelOf` its text and
 * `hitOf` what a tap on it means. `omits` may leave it out.
 */
export const createPointSource = ({omits, layerOf, styleOf, labelOf, hitOf, ...identity}) => {
  const table = createPointTable();
  const {index, points, eastings, northings} = table;

  const shownIn = (bounds, isOn) => {
    const off = identity.layers.filter((layer) => !isOn(layer));
    const found = index.search(bounds);
    if (off.length === 0 && table.slots.size === points.length) return found;
    return found.filter((slot) => points[slot] && !off.includes(layerOf?.(points[slot])));
  };

  const draw = (sketch, isOn) => {
    const {view} = sketch;
    const bounds = boundsOfView(view);
    const slots = shownIn(bounds, isOn);
    const crowded = slots.length > MAX_SYMBOLS;
    const labelled = slots.length <= MAX_LABELLED;
    const claim = createCells(
      view,
      Math.max(4, Math.sqrt((view.width * view.height) / MAX_SPECKS)),
    );
    if (labelled) slots.sort((a, b) => points[b].createdAt - points[a].createdAt || a - b);
    for (let i = 0; i < slots.length; i += 1) {
      const x = (eastings[slots[i]] - bounds.minE) * view.scale;
      const y = (bounds.maxN - northings[slots[i]]) * view.scale;
      if (crowded && !claim(x, y)) continue;
      const point = points[slots[i]];
      const style = styleOf(point);
      sketch.mark(x, y, crowded ? {ink: style.ink, symbol: 'speck'} : style);
      if (labelled) sketch.labels.push({...LABEL, x, y, text: labelOf(point, isOn)});
    }
  };

  const pick = (probe, isOn) =>
    shownIn(boundsAround(probe, probe.reachM), isOn).map((slot) => ({
      rank: RANK.point,
      gapM: Math.hypot(eastings[slot] - probe.e, northings[slot] - probe.n),
      hit: () => hitOf(points[slot]),
    }));

  const source = {
    ...identity,
    revision: 0,
    draw,
    pick,
    bounds: () => (table.bounds ??= measure(table)),
    update: ({changed = [], removed = []}) => {
      removed.forEach(table.remove);
      changed.forEach((point) => (omits?.(point) ? table.remove(point.id) : table.put(point)));
      source.revision += 1;
    },
  };
  return source;
};
