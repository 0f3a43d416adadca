import {grouped} from '../../../../src/survey/lists.js';
import {FEWEST_SECTION_POINTS} from '../../../../src/survey/roads/sections.js';
import {roadOf} from '../../../../src/survey/roads/road.js';
import {batches} from '../../../../src/survey/sync/batches.js';
import {formatMetres, joinParts} from '../../../../src/utils/format.js';
import {fieldOf, PAPERS} from './paper.js';
import {drawPlot, heightBands, heightValues, plotLegend, scalesToFit} from './plot.js';

const [PAPER] = PAPERS;
const STRETCH = 2;
const FIELD = fieldOf(PAPER);
const CELL = {width: FIELD.width / 2, height: FIELD.height / 2};
const BOXES = [
  [0, 1],
  [1, 1],
  [0, 0],
  [1, 0],
].map(([across, up]) => ({
  ...CELL,
  x: FIELD.x + across * CELL.width,
  y: FIELD.y + up * CELL.height,
}));

/** The rows of a section that can be plotted. */
export const levelledRows = ({rows}) =>
  rows.filter(({elev, offset}) => elev != null && offset != null);

const designLine = ({alignment, station}, ground) => {
  if (!alignment) return [];
  const [from, to] = [ground[0].x, ground.at(-1).x];
  return (from < 0 && to > 0 ? [from, 0, to] : [from, to])
    .map((x) => ({x, y: roadOf(alignment).elevationAt(station, x)?.toNumber()}))
    .filter(({y}) => y != null);
};

const plotOf = ({t, station}, section) => {
  const columns = levelledRows(section).map((row) => ({
    x: Number(row.offset),
    y: Number(row.elev),
    values: [...heightValues(row), formatMetres(row.offset)],
  }));
  return {
    title: station(section),
    ground: columns,
    design: designLine(section, columns),
    bands: [...heightBands(t), t('coordinate.offset')],
    columns,
  };
};

/** A job's cross-sections, looking up the stations, four to a sheet. */
export const sectionSheets = (report, {job, sections}) =>
  grouped(
    sections.filter((section) => levelledRows(section).length >= FEWEST_SECTION_POINTS),
    ({alignment}) => alignment,
  ).flatMap((ofRoad) =>
    [...batches(ofRoad, {count: BOXES.length})].map((some, i) => {
      const plots = some.map((section) => plotOf(report, section));
      const scales = scalesToFit(plots, CELL, STRETCH);
      return {
        title: report.t('sheet.sections'),
        subject: joinParts(job.name, some[0].alignment?.name),
        continues: i > 0,
        paper: PAPER,
        ...scales,
        legend: plotLegend(report.t),
        draw: (pen) => plots.forEach((plot, cell) => drawPlot(pen, plot, BOXES[cell], scales)),
      };
    }),
  );
