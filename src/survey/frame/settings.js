import {crsById} from '../crs/index.js';
import {storedMetres} from '../decimal.js';

export const JOB_DEFAULTS = {antennaHeightM: '2', hTolM: '0.03', vTolM: '0.05', stakeTolM: '0.02'};

export const defaultGeoidKind = (crsId) => (crsById(crsId)?.korean ? 'national' : 'none');

/** The fields that make up a frame, from a job or from a frame of its history. */
export const frameSettings = ({crsId, geoidKind, geoidFileId, localizationId, localization}) => ({
  crsId,
  geoidKind,
  geoidFileId: geoidFileId ?? null,
  localizationId: localizationId ?? null,
  localization: localization ?? null,
});

const RECORDED_PARAMS = ['a', 'b', 'tE', 'tN', 'scale', 'rotationRad', 'dH'];

/**
 * The settings to store, with the localization's parameters as `frame` fitted them. Those are for
 * people and other programs: the app always fits again from the pairs.
 */
export const recordedSettings = (job, frame) => {
  const settings = frameSettings(job);
  if (!settings.localization) return settings;
  const {params, maxResidualM} = frame.localization;
  const recorded = (name) => [name, params[name]?.toDecimalPlaces(15).toString() ?? null];
  return {
    ...settings,
    localization: {
      ...settings.localization,
      params: Object.fromEntries(RECORDED_PARAMS.map(recorded)),
      maxResidualM: storedMetres(maxResidualM),
    },
  };
};
