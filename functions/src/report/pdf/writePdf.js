import {buffer} from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import {runInSlices} from '../../../../src/survey/slices.js';
import {joinParts} from '../../../../src/utils/format.js';
import {isPublicSurvey} from '../tables/annex40.js';
import {jobTables, projectTables} from '../tables/index.js';
import {wrapText} from '../wrapText.js';
import {addAnnexes} from './annexes.js';
import {createFlow, MARGIN, PORTRAIT} from './flow.js';
import {pageSizeOf, paintSheet} from './paintSheet.js';
import {addHeading, addTable} from './table.js';
import {COLOURS, createType} from './type.js';

const FOOTER = {size: 7.5, colour: COLOURS.muted};
const FOOTER_RISE = 18;
const PAGE_NUMBER_ROOM = 90;
const CONTENTS_LINE = 14;

const addTitle = (flow, text, size) => {
  const right = MARGIN.side + flow.width();
  flow.paragraph(text, {font: 'bold', size});
  flow.add(6, (top) => {
    flow.doc.lineWidth(1.2).strokeColor(COLOURS.brand);
    flow.doc
      .moveTo(MARGIN.side, top + 4)
      .lineTo(right, top + 4)
      .stroke();
  });
};

function* layBody(flow, report, drawings) {
  const {t} = report;
  for (const survey of report.surveys) {
    const {name} = survey.job;
    flow.newPage({size: PORTRAIT, subject: name});
    flow.mark(name);
    addTitle(flow, name, 16);
    for (const table of jobTables(report, survey)) {
      yield* addTable(flow, t, table, (title) => flow.mark(title, 1));
    }
    if (isPublicSurvey(survey)) yield* addAnnexes(flow, report, survey);
  }
  drawings.flat().forEach((sheet, i) => {
    flow.newPage({size: pageSizeOf(sheet.paper), subject: sheet.subject});
    if (i === 0) flow.mark(t('paper.drawings'));
    if (!sheet.continues) flow.mark(joinParts(sheet.title, sheet.subject), 1);
    flow.add(0, () => paintSheet(flow, sheet));
  });
}

/** A line that ends in a page number, and is cut short where it would reach that. */
const putWithNumber = (type, [text, number], {y, pageWidth}, style) => {
  const room = pageWidth - 2 * MARGIN.side - PAGE_NUMBER_ROOM;
  const [line] = wrapText(text, (tried) => type.measure(tried, style) <= room, 1);
  type.put(line, MARGIN.side + (style.indent ?? 0), y, style);
  type.put(number, pageWidth - MARGIN.side, y, {...style, align: 'right'});
};

function* layFront(flow, report, contents) {
  const {t, project} = report;
  flow.newPage({size: PORTRAIT});
  flow.paragraph(t('paper.title'), {font: 'bold', size: 13, colour: COLOURS.brand});
  addTitle(flow, project.name, 24);
  for (const table of projectTables(report)) yield* addTable(flow, t, table);
  flow.add(16);
  flow.need(5 * CONTENTS_LINE);
  addHeading(flow, t('paper.contents'));
  for (const {title, level, page} of contents) {
    const style = {size: 8.5, font: level ? 'regular' : 'bold', indent: 12 * level};
    flow.need(CONTENTS_LINE);
    flow.add(CONTENTS_LINE, (top) => {
      const bottom = top + CONTENTS_LINE;
      const line = {y: top + CONTENTS_LINE / 2, pageWidth: PORTRAIT[0]};
      putWithNumber(flow.type, [title, String(page.number)], line, style);
      flow.doc.lineWidth(0.5).strokeColor(COLOURS.tint);
      flow.doc
        .moveTo(MARGIN.side, bottom)
        .lineTo(PORTRAIT[0] - MARGIN.side, bottom)
        .stroke();
    });
  }
}

function* paint({doc, type, contents}, {t, project}, pages) {
  pages.forEach((page, i) => (page.number = i + 1));
  for (const page of pages) {
    const {size, subject, number} = page;
    doc.addPage({size, margin: 0}).fillColor(COLOURS.text);
    contents
      .filter((entry) => entry.page === page)
      .forEach(({title}) => doc.outline.addItem(title));
    page.paints.splice(0).forEach((block) => block());
    const footer = [
      joinParts(project.name, subject),
      t('paper.page', {number, total: pages.length}),
    ];
    putWithNumber(type, footer, {y: size[1] - FOOTER_RISE, pageWidth: size[0]}, FOOTER);
    yield number / pages.length;
  }
}

/** The report as a PDF. `drawings` holds the sheets of each frame, and `fonts` the paths of two fonts. */
export const writePdf = async (report, drawings, {fonts, onProgress}) => {
  const {t, project, author, issuedAt, language} = report;
  const doc = new PdfDocument({
    autoFirstPage: false,
    lang: language,
    info: {
      Title: joinParts(t('paper.title'), project.name),
      Author: author,
      Creator: 'Tribrach',
      CreationDate: new Date(issuedAt),
    },
  });
  const bytes = buffer(doc);
  const type = createType(doc, fonts);
  const [front, body] = [createFlow(doc, type), createFlow(doc, type)];
  await runInSlices(layBody(body, report, drawings));
  await runInSlices(layFront(front, report, body.contents));
  await runInSlices(paint(body, report, front.pages.concat(body.pages)), {onProgress});
  doc.end();
  return bytes;
};
