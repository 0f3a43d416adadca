import {safeFileName} from '../../../src/formats/fileName.js';
import {totalOf} from '../../../src/survey/numbers.js';
import {isOpen} from '../../../src/survey/quality/issues.js';
import {reportSizeProblem} from '../../../src/survey/quality/reportSize.js';
import {nextTurn, runInSlices} from '../../../src/survey/slices.js';
import {reportContent} from './content.js';
import {writePdf} from './pdf/writePdf.js';
import {sheetsOf} from './sheets/index.js';
import {writeDxf} from './writeDxf.js';
import {writeWorkbook} from './writeWorkbook.js';

const shortened = (text, length) => Array.from(text).slice(0, length).join('').trim();

const fileName = ({project, clock, issuedAt}, kind, ...parts) =>
  safeFileName(
    `${[shortened(project.name, 28), clock.date(issuedAt), ...parts].join(' ')}.${kind}`,
  );

/**
 * Resolves to `{files: [{kind, name, bytes}], pointCount, issueCount}`. `request` is what `loadProject`
 * gives, with the arguments of `generateReport`, the caller's `uid` and the time `issuedAt`.
 */
export const makeDeliverables = async (request, {fonts, onProgress = () => {}}) => {
  const report = await runInSlices(reportContent(request));
  const {surveys, frames} = report;
  const pointCount = totalOf(surveys, ({results}) => results.length);
  const problem = reportSizeProblem({jobCount: surveys.length, pointCount});
  if (problem) throw problem;

  const drawings = frames.map((ofFrame) => sheetsOf(report, ofFrame));
  const files = [];
  const add = (kind, bytes, ...parts) =>
    files.push({kind, name: fileName(report, kind, ...parts), bytes});

  const onPages = (share) => onProgress(0.6 * share);
  add('pdf', await writePdf(report, drawings, {fonts, onProgress: onPages}));
  for (const [i, sheets] of drawings.entries()) {
    add('dxf', writeDxf(sheets), ...(frames.length > 1 ? [i + 1, frames[i][0].job.name] : []));
    onProgress(0.6 + (0.2 * (i + 1)) / drawings.length);
    await nextTurn();
  }
  add('xlsx', await writeWorkbook(report));
  return {
    files,
    pointCount,
    issueCount: surveys.flatMap(({issues}) => issues).filter(isOpen).length,
  };
};
