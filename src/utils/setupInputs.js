import {mixed, object} from 'yup';
import {dec, storedMetres} from '../survey/decimal.js';
import {keyedCrsId} from '../survey/frame/index.js';
import {HEIGHTS} from '../survey/heights.js';
import {MAX_NAME} from '../survey/records/points.js';
import {constantFromMillimetres} from '../survey/totalStation/reduction.js';
import {formatDms} from './format.js';
import {REQUIRED, requiredText, typedAngle, typedNumber} from './validation.js';

export const CIRCLE = typedAngle({min: 0, max: 360});
const INSTRUMENT_HEIGHT = typedNumber({min: -10, max: 10});
export const TARGET_HEIGHT = typedNumber(HEIGHTS.ts);
export const PRISM_MM = typedNumber({min: -99.9, max: 99.9, optional: true});
const PLACE = mixed().required(REQUIRED);

const UNUSED = mixed().nullable();

const onlyFor = (choice, schema) =>
  UNUSED.when('orientBy', ([by]) => (by === choice ? schema : UNUSED));

export const stationSchema = (method) =>
  object({
    ...(method === 'known' ? {station: PLACE} : {name: requiredText(MAX_NAME)}),
    instrumentHeightM: INSTRUMENT_HEIGHT,
    fixedScale: typedNumber({min: 0.9, max: 1.1, optional: true}),
  });

export const stationValues = ({station, name, instrumentHeightM, fixedScale}) => ({
  station: station ?? null,
  name: name ?? '',
  instrumentHeightM: instrumentHeightM ?? '',
  fixedScale: fixedScale ?? '',
});

export const stationFields = (values) => ({
  ...values,
  name: (values.station?.name ?? values.name).slice(0, MAX_NAME),
});

export const PRISM_INPUTS = {
  prismMm: PRISM_MM,
  appliedMm: PRISM_MM.when('prismMm', ([prism], schema) =>
    prism == null ? schema : schema.required(REQUIRED),
  ),
};

const inMillimetres = (metres) => (metres == null ? '' : dec(metres).times(1000).toString());

export const prismValues = (reading) => ({
  prismMm: inMillimetres(reading.prismConstantM),
  appliedMm: inMillimetres(reading.appliedConstantM),
});

export const prismFields = ({prismMm, appliedMm}) => ({
  prismConstantM: constantFromMillimetres(prismMm),
  appliedConstantM: constantFromMillimetres(appliedMm),
});

export const SIGHT_SCHEMA = object({
  target: onlyFor('point', PLACE),
  azimuthDeg: onlyFor('azimuth', CIRCLE),
  targetHeightM: TARGET_HEIGHT,
  ...PRISM_INPUTS,
});

const typedAzimuth = (azimuth) => (azimuth ? formatDms(azimuth.deg, 3) : '');

export const sightValues = ({azimuth}, sight) => ({
  orientBy: azimuth ? 'azimuth' : 'point',
  target: sight.target ?? null,
  azimuthDeg: typedAzimuth(azimuth),
  targetHeightM: sight.targetHeightM ?? '',
  ...prismValues(sight),
  use: sight.use ?? 'all',
});

/** The `target` of a sight and the `azimuth` of its setup: one or the other. */
export const orientationFields = ({orientBy, target, azimuthDeg}, setup, {frame, deriver}) => {
  if (orientBy === 'point') return {target, azimuth: null};
  const {n = 0, e = 0} = deriver.setups.locate(setup.station) ?? {};
  const here = {crsId: keyedCrsId(frame), n: storedMetres(n), e: storedMetres(e)};
  return {target: null, azimuth: {...(setup.azimuth ?? here), deg: azimuthDeg}};
};
