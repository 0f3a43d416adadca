import {tracedVertices} from '../../../../src/survey/codes/lineShape.js';
import {grouped} from '../../../../src/survey/lists.js';
import {evenly} from '../../../../src/survey/numbers.js';
import {isPlaced} from '../../../../src/survey/plan/bounds.js';
import {roadInJob} from '../../../../src/survey/roads/jobRoad.js';
import {formatMetres} from '../../../../src/utils/format.js';
import {oneLine} from '../wrapText.js';
import {fieldOf, INKS, PAPERS} from './paper.js';
import {LABEL_LINE_MM, LABEL_SIZE_MM, placeLabels} from './planLabels.js';
import {createStyles} from './planStyles.js';
import {drawGrid, gridPaths, siteOf, viewOn} from './planView.js';

const LABEL_AREA_MM2 = 60;
const HIDDEN_SHARE = 0.02;
const ARC_TOLERANCE_MM = 0.03;
const CENTRELINE_STEP_M = 2;
const MOST_CENTRELINE_STEPS = 2000;

/** A road's centreline, from the first of its cross-sections to the last. */
const centrelineThrough = (frame, sections) => {
  const [from, to] = [sections[0], sections.at(-1)].map(({station}) => Number(station));
  const steps = Math.min(MOST_CENTRELINE_STEPS, Math.ceil((to - from) / CENTRELINE_STEP_M));
  if (steps === 0) return [];
  const {place} = roadInJob(frame, sections[0].alignment);
  return evenly(from, to, steps).flatMap((station) => place(station) ?? []);
};

const centrelinesOf = ({frame, sections}) =>
  grouped(sections, ({alignment}) => alignment)
    .filter(([{alignment}]) => alignment)
    .map((ofRoad) => centrelineThrough(frame, ofRoad))
    .filter((places) => places.length > 1);

const traceOn = ({scale, toPaper}, line) =>
  tracedVertices(line, (ARC_TOLERANCE_MM * scale) / 1000).map(toPaper);

const layOut = (paper, {marks, lines, centrelines}) => {
  const extent = marks.filter(({onSite}) => onSite).map(({point}) => point);
  const view = viewOn(paper, extent.concat(centrelines.flat()));
  const placed = marks.map((mark) => ({...mark, at: view.toPaper(mark.point)}));
  const labels = placeLabels(view, placed, () => [
    ...lines.map((line) => traceOn(view, line)),
    ...centrelines.map((places) => places.map(view.toPaper)),
    ...gridPaths(view),
  ]);
  const crowded = labels.filter(({hidden}, i) => hidden && marks[i].onSite).length;
  return {view, marks: placed, labels, crowded};
};

/** The layout on the smallest paper that has room for nearly every label. */
const bestLayout = (content) => {
  const count = content.marks.length;
  for (const paper of PAPERS.slice(0, -1)) {
    const {width, height} = fieldOf(paper);
    const layout = count * LABEL_AREA_MM2 < width * height && layOut(paper, content);
    if (layout && layout.crowded <= Math.max(2, count * HIDDEN_SHARE)) return layout;
  }
  return layOut(PAPERS.at(-1), content);
};

const drawMark = (pen, {point, style, at, lines}, {x, y, align, hidden}) => {
  pen.surveyPoint(style.ink, point);
  pen.symbol(style.ink, at, style.symbol);
  lines.forEach((line, i) => {
    const spot = {x, y: y - i * LABEL_LINE_MM, elev: point.elev};
    pen[hidden ? 'hiddenText' : 'text'](i ? INKS.elevation : INKS.name, spot, line, {
      size: LABEL_SIZE_MM,
      align,
    });
  });
};

/** The plan of surveys that share a frame. Its `origin` is the paper's corner on the ground. */
export const planSheet = (report, surveys) => {
  const {t} = report;
  const points = surveys.flatMap(({results}) => results).filter(isPlaced);
  const lines = surveys.flatMap((survey) => survey.lines);
  const centrelines = surveys.flatMap(centrelinesOf);
  const {styleOf, used} = createStyles(report);
  const isOnSite = siteOf(points);
  const {view, marks, labels, crowded} = bestLayout({
    lines,
    centrelines,
    marks: points.map((point) => ({
      point,
      style: styleOf(point),
      onSite: isOnSite(point),
      lines: [oneLine(point.name)].concat(point.elev == null ? [] : formatMetres(point.elev)),
    })),
  });
  const distant = marks.filter(({onSite}) => !onSite).length;
  const centreline = {label: t('sheet.centreline'), ink: INKS.centreline, isLine: true};

  return {
    ...view,
    title: t('sheet.plan'),
    subject: surveys.map(({job}) => job.name).join(', '),
    legend: used().concat(centrelines.length > 0 ? centreline : []),
    notes: [
      crowded > 0 && t('sheet.crowded', {count: crowded}),
      distant > 0 && t('sheet.offSheet', {count: distant}),
    ].filter(Boolean),
    draw: (pen) => {
      drawGrid(pen, t, view);
      pen.within(view.field, () => {
        centrelines.forEach((places) => pen.path(INKS.centreline, places.map(view.toPaper)));
        lines.forEach((line) => pen.surveyLine(line, () => traceOn(view, line)));
        marks.forEach((mark, i) => drawMark(pen, mark, labels[i]));
      });
    },
  };
};
