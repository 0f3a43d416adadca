import {dec, difference} from '../../../../src/survey/decimal.js';
import {evenly} from '../../../../src/survey/numbers.js';
import {roundLength} from '../../../../src/survey/plan/camera.js';
import {listPegs} from '../../../../src/survey/roads/pegs.js';
import {roadOf} from '../../../../src/survey/roads/road.js';
import {stationKey} from '../../../../src/survey/roads/sections.js';
import {joinParts} from '../../../../src/utils/format.js';
import {fieldOf, PAPERS} from './paper.js';
import {drawPlot, heightBands, heightValues, plotLegend, scalesToFit} from './plot.js';
import {levelledRows} from './sections.js';

const [PAPER] = PAPERS;
const PEG_M = 20;
const PEGS_PER_SHEET = 25;
const MOST_PEGS = 500;
const DESIGN_STEPS = 200;
const STRETCH = 10;
const ON_CENTRE_M = 0.1;

/** The ground on the centreline: between the shots on its two sides, or at one that is all but on it. */
const groundAtCentre = (section) => {
  const rows = levelledRows(section);
  const i = rows.findIndex(({offset}) => offset > 0);
  if (i < 1) return rows.find(({offset}) => Math.abs(offset) <= ON_CENTRE_M)?.elev ?? null;
  const [left, right] = [rows[i - 1], rows[i]];
  const share = dec(left.offset).div(difference(left.offset, right.offset));
  return difference(right.elev, left.elev).times(share).plus(left.elev);
};

const columnsOf = (report, road, sections, intervalM) => {
  const stops = new Map(listPegs(road, {intervalM}).map((x) => [stationKey(x), {x, elev: null}]));
  for (const section of sections) {
    stops.set(stationKey(section.station), {
      x: Number(section.station),
      elev: groundAtCentre(section),
    });
  }
  return [...stops.values()]
    .sort((a, b) => a.x - b.x)
    .map(({x, elev}) => {
      const designElev = road.elevationAt(x);
      const height = elev ?? designElev;
      const label = report.station(road.stationing.show(x));
      const values = [...heightValues({elev, designElev, dH: difference(designElev, elev)}), label];
      return {
        x,
        y: height == null ? null : Number(height),
        label,
        values,
        isLevelled: elev != null,
      };
    });
};

/** Runs of columns no longer than `lengthM`. Each begins with the column that ended the one before. */
const stretchesOf = (columns, lengthM) => {
  const stretches = [[columns[0]]];
  for (const column of columns.slice(1)) {
    const stretch = stretches.at(-1);
    if (column.x - stretch[0].x > lengthM && stretch.length > 1) {
      stretches.push([stretch.at(-1), column]);
    } else stretch.push(column);
  }
  return stretches;
};

const plotOf = (t, road, columns) => ({
  title: `${columns[0].label} ~ ${columns.at(-1).label}`,
  ground: columns.filter(({isLevelled}) => isLevelled),
  design: evenly(columns[0].x, columns.at(-1).x, DESIGN_STEPS)
    .map((x) => ({x, y: road.elevationAt(x)?.toNumber()}))
    .filter(({y}) => y != null),
  bands: [...heightBands(t), t('coordinate.station')],
  columns,
});

/** Of a road that was surveyed in part, only the stretches with measured ground. */
const plotsOf = (report, alignment, sections) => {
  const road = roadOf(alignment);
  const intervalM = Math.max(PEG_M, roundLength((road.end - road.start) / MOST_PEGS));
  const columns = columnsOf(report, road, sections, intervalM);
  const plots = stretchesOf(columns, intervalM * PEGS_PER_SHEET)
    .map((stretch) => plotOf(report.t, road, stretch))
    .filter(({ground, design}) => ground.length > 1 || design.length > 1);
  const surveyed = plots.filter(({ground}) => ground.length > 0);
  return surveyed.length > 0 ? surveyed : plots;
};

/** The long section of each of a job's roads that has a design profile or measured ground. */
export const profileSheets = (report, {job, alignments, sections}) =>
  alignments.flatMap((alignment) =>
    plotsOf(
      report,
      alignment,
      sections.filter((section) => section.alignment === alignment),
    ).map((plot, i) => {
      const scales = scalesToFit([plot], fieldOf(PAPER), STRETCH);
      return {
        title: report.t('sheet.profile'),
        subject: joinParts(job.name, alignment.name),
        continues: i > 0,
        paper: PAPER,
        ...scales,
        legend: plotLegend(report.t),
        draw: (pen) => drawPlot(pen, plot, fieldOf(PAPER), scales),
      };
    }),
  );
