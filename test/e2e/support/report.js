import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {test} from '@playwright/test';
import {pathOf, READERS} from '../../../dev/prerequisites.js';
import {startingWith} from './gestures.js';

const FILE_ROWS = {pdf: 'PDF report', dxf: 'DXF drawing', xlsx: 'Excel workbook'};

/** From the job's menu to its quality check. `verdict` is such as "1 issue" or "No open issues". */
export const runQualityCheck = async (phone, verdict) => {
  await phone.tap('Quality check');
  await phone.see(verdict);
};

/** On the quality check. */
export const acceptIssue = async (phone, name, reason) => {
  await phone.tapRow(name);
  await phone.tapRow('Accept with a reason');
  await phone.fill({Reason: reason});
  await phone.tap('Accept');
  await phone.see(`Accepted ${name}`);
};

/** From the quality check or Reports, to Reports with the project's first report done. */
export const generateReport = async (phone) => {
  await phone.tap('Generate report');
  await phone.see('done');
};

/** On Reports. Resolves to the bytes of the oldest report as `{pdf, dxf, xlsx}`, which SHOTS keeps too. */
export const takeReport = async (phone) => {
  const files = {};
  for (const [kind, row] of Object.entries(FILE_ROWS)) {
    const {name, bytes} = await phone.takeFile(startingWith(row));
    if (process.env.SHOTS) await writeFile(join(process.env.SHOTS, name), bytes);
    files[kind] = bytes;
  }
  return files;
};

/** The part of a longer test that needs ezdxf, GDAL and Poppler. */
export const readingBack = (check) =>
  test.step('other programs read the files back', (step) => {
    step.skip(!READERS.every(pathOf));
    check();
  });
