// A plot is `{title, ground, design, bands, columns}`. The two lines are `{x, y}` in metres. Under them
// runs a band for each of the titles in `bands`, and a column `{x, y, values}` has a value for each.
import {evenly, totalOf} from '../../../../src/survey/numbers.js';
import {roundLength} from '../../../../src/survey/plan/camera.js';
import {widthOf} from '../../../../src/survey/plan/labelSpace.js';
import {cutOrFill} from '../../../../src/survey/stakeout/stakes.js';
import {formatMetres, formatSize} from '../../../../src/utils/format.js';
import {across, cornersOf, INKS, scaleToFit} from './paper.js';

const FIGURE_MM = 2.2;
const COLUMN_MM = 2.8;
const TITLES_MM = 17;
const HEAD_MM = 14;
const MARGIN_MM = 5;
const LEADER_MM = 4;
const LEVEL_MM = 20;

export const plotLegend = (t) => [
  {label: t('paper.ground'), ink: INKS.ground, symbol: 'dot', isLine: true},
  {label: t('paper.design'), ink: INKS.design, isLine: true},
];

export const heightBands = (t) => [
  t('stake.cut'),
  t('stake.fill'),
  t('paper.design'),
  t('paper.ground'),
];

/** The values of `heightBands`. What is not known stays blank. */
export const heightValues = ({elev, designElev, dH}) => [
  ...['cut', 'fill'].map((kind) => (cutOrFill(dH) === kind ? formatSize(dH) : '')),
  ...[designElev, elev].map((value) => (value == null ? '' : formatMetres(value))),
];

const rangeOf = (values) => {
  const sorted = Float64Array.from(values).sort();
  return {least: sorted[0] ?? 0, span: sorted.at(-1) - sorted[0] || 0};
};

const measure = ({ground, design, bands, columns}) => ({
  along: rangeOf([...columns, ...design].map(({x}) => x)),
  up: rangeOf([...ground, ...design].map(({y}) => y)),
  rows: bands
    .map((title, i) => ({
      title,
      i,
      ems: columns.reduce((most, {values}) => Math.max(most, widthOf(values[i])), 0),
    }))
    .filter(({ems}) => ems > 0)
    .map((row) => ({...row, height: row.ems * FIGURE_MM + 1})),
});

/** The scales and common base at which every plot fits a box, with heights up to `stretch` times taller. */
export const scalesToFit = (plots, {width, height}, stretch) => {
  const measured = plots.map(measure);
  const scale = Math.max(
    ...measured.map(({along}) => scaleToFit(along.span, width - TITLES_MM - 4 * MARGIN_MM)),
  );
  const bandsMm = Math.max(...measured.map(({rows}) => totalOf(rows, (row) => row.height)));
  const roomMm = height - bandsMm - HEAD_MM - MARGIN_MM - LEADER_MM - LEVEL_MM;
  const vertical = measured.map(({up}) => scaleToFit(up.span, roomMm));
  const verticalScale = Math.max(scaleToFit(scale / stretch, 1000), ...vertical);
  const tallestMm = Math.max(...measured.map(({up}) => (up.span * 1000) / verticalScale));
  return {scale, verticalScale, bandsTopMm: MARGIN_MM + bandsMm + (roomMm - tallestMm) / 2};
};

/** Gives each column a `slot` near its `x` where its figures touch no others, thinning them if it must. */
const spreadOut = (columns, left, right) => {
  const every = Math.ceil(columns.length / Math.floor((right - left) / COLUMN_MM));
  const kept = columns.filter((_, i) => i % every === 0);
  const slots = [];
  kept.forEach(({x}, i) => slots.push(Math.max(x, i > 0 ? slots[i - 1] + COLUMN_MM : left)));
  const furthest = (i) => right - (kept.length - 1 - i) * COLUMN_MM;
  return kept.map((column, i) => ({...column, slot: Math.min(slots[i], furthest(i))}));
};

const drawBands = (pen, {left, right, top}, rows, columns) =>
  rows.reduce((above, {title, i, height}) => {
    const [y, middle] = [above - height, above - height / 2];
    pen.path(INKS.sheet, cornersOf({x: left - TITLES_MM, y, width: TITLES_MM, height}), {
      closed: true,
    });
    pen.path(INKS.sheet, cornersOf({x: left, y, width: right - left, height}), {closed: true});
    pen.text(INKS.sheet, {x: left - TITLES_MM / 2, y: middle}, title, {size: 2.5, align: 'centre'});
    for (const {slot, values} of columns.filter((each) => each.values[i])) {
      pen.text(INKS.sheet, {x: slot, y: middle}, values[i], {
        size: FIGURE_MM,
        align: 'centre',
        upright: true,
      });
    }
    return y;
  }, top);

const drawLevels = (pen, {left, right}, levels) => {
  const base = levels[0].y;
  pen.path(INKS.sheet, [
    {x: left, y: levels.at(-1).y},
    {x: left, y: base},
    {x: right, y: base},
  ]);
  for (const {value, y} of levels) {
    pen.path(INKS.sheet, across(left - 1, y, 1));
    pen.text(INKS.sheet, {x: left - 2, y}, value.toFixed(1), {size: FIGURE_MM, align: 'right'});
  }
};

export const drawPlot = (pen, plot, box, {scale, verticalScale, bandsTopMm}) => {
  const {along, up, rows} = measure(plot);
  const [left, right] = [box.x + MARGIN_MM + TITLES_MM, box.x + box.width - MARGIN_MM];
  const step = roundLength(((LEVEL_MM / 2) * verticalScale) / 1000);
  const datum = Math.floor(up.least / step - 0.2) * step;
  const steps = Math.ceil((up.least + up.span - datum) / step);
  const rise = (metres) => (metres * 1000) / verticalScale;

  const top = box.y + bandsTopMm;
  const base = top + LEADER_MM;
  const toPaper = ({x, y, ...rest}) => ({
    ...rest,
    x: (left + right) / 2 + ((x - along.least - along.span / 2) * 1000) / scale,
    y: y == null ? base : base + rise(y - datum),
  });

  const columns = spreadOut(plot.columns.map(toPaper), left + COLUMN_MM, right - COLUMN_MM);
  drawBands(pen, {left, right, top}, rows, columns);
  columns.forEach(({x, y, slot}) =>
    pen.path(INKS.grid, [
      {x: slot, y: top},
      {x, y: base},
      {x, y},
    ]),
  );
  const levels = evenly(datum, datum + steps * step, steps).map((value) => ({
    value,
    y: base + rise(value - datum),
  }));
  drawLevels(pen, {left, right}, levels);
  for (const line of ['design', 'ground'].filter((name) => plot[name].length > 1)) {
    pen.path(INKS[line], plot[line].map(toPaper));
  }
  plot.ground.forEach((spot) => pen.symbol(INKS.ground, toPaper(spot), 'dot'));
  pen.text(INKS.sheet, {x: (left + right) / 2, y: levels.at(-1).y + 5}, plot.title, {
    size: 3.5,
    align: 'centre',
  });
};
