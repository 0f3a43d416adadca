import {readingFromEpochs} from '../../instruments/gnss/reading.js';
import {readNmeaLog} from '../../instruments/nmea/log.js';
import {groundDistanceM} from '../../survey/crs/earth.js';
import {Problem} from '../../survey/problem.js';
import {mapping} from '../../survey/slices.js';

/** A fixed receiver that stands still stays within this. */
const STILL_M = 0.1;

const spreadM = (epochs) =>
  epochs.reduce((most, epoch) => Math.max(most, groundDistanceM(epochs[0], epoch)), 0);

const asOnePoint = (epochs, name) => {
  const {lat, lon, antennaH} = readingFromEpochs(epochs).observation;
  const spread = spreadM(epochs);
  const moved = {key: 'nmeaImport.moved', params: {metres: spread.toFixed(2)}};
  return {
    points: [{name, code: '', lat, lon, h: antennaH, epochs}],
    notices: spread > STILL_M ? [moved] : [],
  };
};

/** A receiver's log, as a point for each epoch or as their mean. The listed `h` is the antenna's. */
export const nmeaSource = {
  *open(bytes) {
    const epochs = yield* readNmeaLog(bytes);
    if (epochs.length === 0) throw new Problem('nmeaImport.noPositions');
    const fixedOnly = epochs.some(({solution}) => solution === 'fixed');
    const settings = {fixedOnly, mean: false, prefix: 'G', poleHeightM: '0', antennaOffsetM: '0'};
    return {content: epochs, settings};
  },

  *list(all, {fixedOnly, mean, prefix}) {
    const epochs = fixedOnly ? all.filter(({solution}) => solution === 'fixed') : all;
    if (mean && epochs.length > 0) return asOnePoint(epochs, `${prefix}1`);
    const toPoint = (epoch, index) => {
      const {lat, lon, h} = epoch;
      return {name: `${prefix}${index + 1}`, code: '', lat, lon, h, epochs: [epoch]};
    };
    return {points: yield* mapping(epochs, toPoint)};
  },

  *records(listing, {poleHeightM, antennaOffsetM}, {newId, now}) {
    const rawObservations = [];
    const points = yield* mapping(listing.points, ({name, code, epochs}) => {
      const {raw, ...reading} = readingFromEpochs(epochs, {poleHeightM, antennaOffsetM});
      const id = newId();
      rawObservations.push({
        pointId: id,
        nmea: raw,
        receivedAt: reading.observation.endedAt ?? now,
      });
      return {id, name, code, ...reading};
    });
    return {points, rawObservations};
  },
};
