import {id, integer, list, map, oneOf, optional, text} from './fields.js';

export const MAX_REPORT_JOBS = 100;
export const MAX_REPORT_POINTS = 60_000;
export const MAX_REPORT_CONFLICTS = 1000;
export const MAX_ACCEPTANCE_NOTE = 300;
export const REPORT_LANGUAGES = ['en', 'ko'];

export const reports = {
  scope: 'project',
  write: 'server',
  fields: {
    jobIds: list(MAX_REPORT_JOBS),
    language: oneOf(...REPORT_LANGUAGES),
    runId: id,
    status: oneOf('pending', 'done', 'failed'),
    percent: integer,
    // The `{key, params}` of the Problem that ended a failed run.
    failure: optional(map(2)),
    pointCount: optional(integer),
    issueCount: optional(integer),
    pdfPath: optional(id),
    dxfPath: optional(id),
    // `{kind, name, size, fileId}`: the PDF, a DXF for each frame, and the workbook.
    files: list(MAX_REPORT_JOBS + 2),
  },
};

/** Someone's word that a point or setup may stand with the `reasons` that were found against it. */
export const acceptedFindings = {
  scope: 'job',
  write: 'owner',
  fields: {subjectId: id, reasons: list(32), note: text(MAX_ACCEPTANCE_NOTE)},
};
