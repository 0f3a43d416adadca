import {crsById} from '../crs/index.js';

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
