import {NO_DATA} from '../../survey/geoid/grid.js';
import {Problem} from '../../survey/problem.js';
import {numberIn, wordsOf} from './lines.js';
import {emptyGrid, MAX_NODES, toNode} from './nodes.js';

// Coordinates are printed rounded: this close together they are one grid line, and this share of a
// cell away from a line they are still on it.
const SAME_LINE_DEG = 2e-5;
const OFF_LINE = 0.05;

/** The even spacing that the listed latitudes or longitudes keep, with gaps or without. */
const axisThrough = (values) => {
  const sorted = Float64Array.from(values).sort();
  const gaps = sorted
    .map((value, i) => (i === 0 ? 0 : value - sorted[i - 1]))
    .filter((gap) => gap > SAME_LINE_DEG);
  const least = gaps.reduce((a, b) => Math.min(a, b), Infinity);
  const cells = gaps.reduce((total, gap) => total + Math.round(gap / least), 0);
  const [first] = sorted;
  const step = (sorted.at(-1) - first) / cells;
  const indexOf = (value) => Math.round((value - first) / step);
  const isOnLine = (value) => Math.abs((value - first) / step - indexOf(value)) < OFF_LINE;
  if (cells === 0 || cells > 4 * gaps.length || !sorted.every(isOnLine)) {
    throw new Problem('geoidFile.irregular');
  }
  return {first, step, count: cells + 1, indexOf};
};

function* collect(lines, firstLine, {noData, metresPerUnit = 1}) {
  const listed = {firsts: [], seconds: [], nodes: [], endsInNewline: false};
  for (let line = firstLine; line !== undefined; line = lines.next()) {
    const words = wordsOf(line);
    listed.endsInNewline = words.length === 0;
    if (words.length === 0) continue;
    if (words.length !== 3) throw new Problem('geoidFile.notThree', {line: lines.number()});
    const value = numberIn(lines, words[2]);
    listed.firsts.push(numberIn(lines, words[0]));
    listed.seconds.push(numberIn(lines, words[1]));
    const count = listed.nodes.push(value === noData ? NO_DATA : toNode(value * metresPerUnit));
    if (count > MAX_NODES) throw new Problem('geoidFile.tooManyNodes');
    if (count % 512 === 0) yield 0.9 * lines.progress();
  }
  return listed;
}

/**
 * Rows of latitude, longitude and undulation in any order, as NGII's .dat. Nodes that are left out
 * have no data. Longitude may come first where a heading says so or its size shows it.
 */
export function* readNodeList(lines, firstLine, {lonFirst, ...values}) {
  const {firsts, seconds, nodes, endsInNewline} = yield* collect(lines, firstLine, values);
  const columns = [firsts, seconds].map((all) => ({all, ...axisThrough(new Set(all))}));
  const {first, step, count} = columns[0];
  const pastThePoles = first < -90 || first + (count - 1) * step > 90 + SAME_LINE_DEG;
  const [lat, lon] = lonFirst || pastThePoles ? columns.reverse() : columns;
  const grid = emptyGrid({
    south: lat.first,
    west: lon.first,
    latStep: lat.step,
    lonStep: lon.step,
    rows: lat.count,
    columns: lon.count,
  });
  // A download that broke off may end in half a number.
  if (nodes.length < grid.nodes.length && !endsInNewline) {
    throw new Problem('geoidFile.wrongCount', {found: nodes.length, expected: grid.nodes.length});
  }

  for (let i = 0; i < nodes.length; i += 1) {
    const at = lat.indexOf(lat.all[i]) * grid.columns + lon.indexOf(lon.all[i]);
    if (grid.nodes[at] !== NO_DATA && grid.nodes[at] !== nodes[i]) {
      throw new Problem('geoidFile.twoValues', {lat: lat.all[i], lon: lon.all[i]});
    }
    grid.nodes[at] = nodes[i];
    if (i % 4096 === 0) yield 0.9 + (0.1 * i) / nodes.length;
  }
  return grid;
}
