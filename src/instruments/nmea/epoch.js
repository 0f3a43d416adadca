import {countInUse} from './satellites.js';

const DAY_S = 86_400;

/** Many receivers send GST and GSA less often than GGA, so each holds for this long. */
const HOLD_S = 5;

/** From worst to best. */
const SOLUTION_RANK = {none: 0, single: 1, dgps: 2, float: 3, fixed: 4};

export const isWorseSolution = (solution, than) => SOLUTION_RANK[solution] < SOLUTION_RANK[than];

/** `to − from` for two seconds of the day, the short way round midnight. */
export const secondsBetween = (from, to) => {
  const seconds = to - from;
  if (seconds > DAY_S / 2) return seconds - DAY_S;
  return seconds < -DAY_S / 2 ? seconds + DAY_S : seconds;
};

/** Whether a sentence of some second of the day still describes `gga`. */
export const holdsFor = (gga, {secondOfDay}) => {
  if (gga.lat === null || secondOfDay === null) return false;
  const age = secondsBetween(secondOfDay, gga.secondOfDay);
  return age >= 0 && age <= HOLD_S;
};

/** GGA has no date, so its time is the instant with that second of the day nearest to `nearMs`. */
const instantOf = (secondOfDay, nearMs) => {
  const day = Math.round((nearMs / 1000 - secondOfDay) / DAY_S);
  return Math.round((day * DAY_S + secondOfDay) * 1000);
};

// u-blox stops counting here in GGA, and only its GSA sentences list the rest.
const CAPPED_COUNT = 12;
const uncappedCount = ({sentences}) => Math.max(CAPPED_COUNT, countInUse(sentences));

const NO_GST = {sigmaN: null, sigmaE: null, sigmaU: null};

/** What is known at one GNSS time. `sources` is `{gga, gst, usage, date}`; only `gga` is sure. */
export const buildEpoch = (sources, now) => {
  const {gga, usage, date} = sources;
  const {sigmaN, sigmaE, sigmaU} = sources.gst ?? NO_GST;
  return {
    secondOfDay: gga.secondOfDay,
    timeMs: gga.lat === null ? null : instantOf(gga.secondOfDay, date ? date.timeMs : now()),
    lat: gga.lat,
    lon: gga.lon,
    h: gga.h,
    coarse: gga.coarse,
    solution: gga.solution,
    sigmaN,
    sigmaE,
    hPrecM: sigmaN && sigmaE && Math.sqrt(sigmaN * sigmaN + sigmaE * sigmaE),
    vPrecM: sigmaU,
    pdop: usage && usage.pdop,
    hdop: gga.hdop,
    satellites: usage && gga.satellites === CAPPED_COUNT ? uncappedCount(usage) : gga.satellites,
    correctionAgeS: gga.correctionAgeS,
    sources,
  };
};

export const hasPosition = (epoch) => epoch != null && epoch.lat !== null;
