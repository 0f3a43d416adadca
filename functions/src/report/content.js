import {createI18n} from '../../../src/config/i18n.js';
import {buildLinework} from '../../../src/survey/codes/linework.js';
import {grouped} from '../../../src/survey/lists.js';
import {isCheck} from '../../../src/survey/observations.js';
import {findIssues} from '../../../src/survey/quality/issues.js';
import {jobSurvey} from '../../../src/survey/quality/jobSurvey.js';
import {jobSections} from '../../../src/survey/roads/sections.js';
import {pegLabel, usualStationStyle} from '../../../src/survey/roads/stationText.js';
import {byAge} from '../../../src/survey/sync/envelope.js';
import {DASH} from '../../../src/utils/format.js';

const {compare} = new Intl.Collator('en', {numeric: true});

function* surveyOf(loaded, {codes, members, conflicts = []}) {
  const survey = yield* jobSurvey({...loaded, members});
  return {
    ...survey,
    results: survey.points
      .filter((point) => !isCheck(point))
      .sort((a, b) => compare(a.name, b.name) || byAge(a, b)),
    issues: yield* findIssues(survey, conflicts),
    lines: yield* buildLinework(survey.points, codes),
    sections: jobSections(survey),
  };
}

// Two sites' own coordinates have nothing to do with each other until a localization places them.
const frameKeyOf = ({job, frame}) => (frame.site && !frame.localization ? job.id : frame.tag);

/** Times as the person who asked for the report reads them, wherever the server stands. */
const createClock = (offsetMinutes) => {
  const shifted = (epochMs) => new Date(epochMs + offsetMinutes * 60_000);
  const date = (epochMs) => shifted(epochMs).toISOString().slice(0, 10);
  const time = (epochMs) => shifted(epochMs).toISOString().slice(11, 19);
  const size = new Date(Math.abs(offsetMinutes) * 60_000).toISOString().slice(11, 16);
  return {
    date,
    time,
    offset: (offsetMinutes < 0 ? '-' : '+') + size,
    cell: (epochMs) =>
      epochMs == null ? '' : {text: `${date(epochMs)} ${time(epochMs)}`, date: shifted(epochMs)},
  };
};

/**
 * All that the deliverables are made from, called `report` throughout: a survey of each job, the same
 * surveys by frame, and the means to put things into words. Sliceable work.
 */
export function* reportContent(request) {
  const {project, members, codes, language, issuedAt, uid, utcOffsetMinutes = 0} = request;
  const surveys = [];
  for (const loaded of [...request.jobs].sort((a, b) => byAge(a.job, b.job))) {
    surveys.push(yield* surveyOf(loaded, request));
  }
  const names = new Map(members.map(({userId, displayName}) => [userId, displayName]));
  const nameOf = (userId) => names.get(userId) || DASH;
  const style = request.stationStyle ?? usualStationStyle(language);
  return {
    t: createI18n(language).t,
    language,
    project,
    members,
    codes,
    issuedAt,
    surveys,
    frames: grouped(surveys, frameKeyOf),
    author: nameOf(uid),
    nameOf,
    clock: createClock(utcOffsetMinutes),
    station: (peg) => pegLabel(peg, style),
  };
}
