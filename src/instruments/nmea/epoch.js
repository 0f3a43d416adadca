const DAY_S = 86_400;

/** Many receivers send GST and GSA less often than GGA, so each holds for this long. */
export const HOLD_S = 5;

/** From worst to best. */
const SOLUTION_RANK = {none: 0, single: 1, dgps: 2, float: 3, fixed: 4};

export const isWorseSolution = (solution, than) => SOLUTION_RANK[solution] < SOLUTION_RANK[than];

/** `to − from` for two seconds of the day, the short way round midnight. */
export const secondsBetween = (from, to) => ((to - from + 1.5 * DAY_S) % DAY_S) - DAY_S / 2;

/** Whether a sentence of some second of the day still describes `gga`. */
export const holdsFor = (gga, {secondOfDay}) => {
  if (gga.lat === null || secondOfDay === null) return false;
  const age = secondsBetween(secondOfDay, gga.secondOfDay);
  return age >= 0 && age <= HOLD_S;
};

/** GGA has no date, so its time is the instant with that second of the day nearest to `nearMs`. */
const instantOf = (secondOfDay, nearMs) =>
  Math.round(nearMs + secondsBetween((nearMs / 1000) % DAY_S, secondOfDay) * 1000);

// u-blox stops counting here in GGA, and only its GSA sentences list the rest.
const CAPPED_COUNT = 12;

const NO_GST = {sigmaN: null, sigmaE: null, sigmaU: null};
const NO_USAGE = {pdop: null, count: 0, gpsOnly: false};

/** What is known at one GNSS time. `sources` is `{gga, gst, usage, date}`; only `gga` is sure. */
export const buildEpoch = (sources, now) => {
  const {gga, date} = sources;
  const {sigmaN, sigmaE, sigmaU} = sources.gst ?? NO_GST;
  const {pdop, count, gpsOnly} = sources.usage ?? NO_USAGE;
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
    pdop,
    hdop: gga.hdop,
    satellites: gga.satellites === CAPPED_COUNT && count > CAPPED_COUNT ? count : gga.satellites,
    gpsOnly: gpsOnly && count > 0,
    correctionAgeS: gga.correctionAgeS,
    sources,
  };
};

export const hasPosition = (epoch) => epoch != null && epoch.lat !== null;
