import {sectionTable, stakeTable} from './design.js';
import {frameTable, localizationTable, residualTable} from './frame.js';
import {instrumentTable, setupTable, sightTable} from './instruments.js';
import {resultTable} from './points.js';
import {checkTable, findingTable} from './quality.js';

export {projectTables} from './project.js';

const JOB_TABLES = [
  frameTable,
  localizationTable,
  residualTable,
  instrumentTable,
  resultTable,
  stakeTable,
  sectionTable,
  setupTable,
  sightTable,
  checkTable,
  findingTable,
];

/** The tables for which a job has something to show. */
export const jobTables = (report, survey) =>
  JOB_TABLES.map((tableOf) => tableOf(report, survey)).filter(
    (table) => table?.always || table?.items.length > 0,
  );
