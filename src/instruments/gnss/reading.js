import {dec, mean, storedDegrees, storedMetres} from '../../survey/decimal.js';
import {MAX_RAW_CHARACTERS} from '../../survey/records/points.js';
import {isWorseSolution} from '../nmea/epoch.js';
import {usesOnlyGps} from '../nmea/satellites.js';

const LINE_END = '\r\n';

/** One figure over all the epochs. It is unknown if any epoch lacks it. */
const across = (epochs, key, combine) => {
  if (epochs.length === 1) return epochs[0][key];
  const values = epochs.map((epoch) => epoch[key]);
  return values.includes(null) ? null : combine(values);
};

const highest = (values) => values.reduce((a, b) => Math.max(a, b));

const lowest = (values) => values.reduce((a, b) => Math.min(a, b));

const worstSolution = (values) => values.reduce((a, b) => (isWorseSolution(b, a) ? b : a));

/** Epochs on both sides of the 180th meridian must not average to Greenwich. */
const meanLongitude = (values) => {
  if (highest(values) - lowest(values) < 180) return mean(values);
  const eastward = mean(values.map((lon) => (lon < 0 ? dec(lon).plus(360) : lon)));
  return eastward.gt(180) ? eastward.minus(360) : eastward;
};

/**
 * What a point keeps of `epochs`: their mean position and their worst quality. `setting` says how
 * they were observed; left out, the position is the antenna's own.
 */
export const observationFromEpochs = (epochs, setting = {}) => ({
  source: 'gnss',
  lat: storedDegrees(across(epochs, 'lat', mean)),
  lon: storedDegrees(across(epochs, 'lon', meanLongitude)),
  antennaH: storedMetres(across(epochs, 'h', mean)),
  poleHeightM: storedMetres(setting.poleHeightM ?? 0),
  antennaOffsetM: storedMetres(setting.antennaOffsetM ?? 0),
  atTip: setting.atTip ?? false,
  sigmaN: storedMetres(across(epochs, 'sigmaN', highest)),
  sigmaE: storedMetres(across(epochs, 'sigmaE', highest)),
  sigmaU: storedMetres(across(epochs, 'vPrecM', highest)),
  pdop: across(epochs, 'pdop', highest),
  hdop: across(epochs, 'hdop', highest),
  satellites: across(epochs, 'satellites', lowest),
  gpsOnly: epochs.every(({sources: {usage}}) => usage !== null && usesOnlyGps(usage.sentences)),
  correctionAgeS: across(epochs, 'correctionAgeS', highest),
  startedAt: across(epochs, 'timeMs', lowest),
  endedAt: across(epochs, 'timeMs', highest),
  fixedForS: setting.fixedForS ?? null,
  mountpoint: setting.mountpoint ?? null,
  streamId: setting.streamId ?? null,
  receiver: setting.receiver ?? null,
  solution: across(epochs, 'solution', worstSolution),
  epochs: epochs.length,
});

/** A sentence that held for several epochs is written once. */
const sentencesOf = (epochs, partsOf) => {
  const parts = new Set(epochs.flatMap(({sources}, index) => partsOf(sources, index)));
  parts.delete(null);
  const sentences = [...parts].flatMap((part) => part.sentences ?? part.sentence);
  return sentences.join(LINE_END) + LINE_END;
};

const allParts = ({date, gga, usage, gst}) => [date, gga, usage, gst];

const mainParts = (sources, index) => (index ? [sources.gga, sources.gst] : allParts(sources));

/** A session too long for one record keeps its positions and precisions, as far as they fit. */
const rawText = (epochs) => {
  const whole = sentencesOf(epochs, allParts);
  if (whole.length <= MAX_RAW_CHARACTERS) return whole;
  const main = sentencesOf(epochs, mainParts).slice(0, MAX_RAW_CHARACTERS);
  return main.slice(0, main.lastIndexOf('\n') + 1);
};

/** One measurement from epochs that have a position. It is as good as the worst of them. */
export const readingFromEpochs = (epochs, setting) => {
  const observation = observationFromEpochs(epochs, setting);
  return {
    observation,
    solution: observation.solution,
    hPrecM: storedMetres(across(epochs, 'hPrecM', highest)),
    vPrecM: observation.sigmaU,
    epochs: epochs.length,
    raw: rawText(epochs),
  };
};
