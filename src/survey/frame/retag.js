import {SITE_CRS_ID} from '../crs/index.js';

// For a job that was set to the wrong system: what was typed or imported had the right numbers
// under the wrong name. These give the fields to change so that it keeps them, or null.

export const tagOfCrs = (crsId) => (crsId === SITE_CRS_ID ? null : crsId);

const bears = (place, tag) => place?.n != null && (place.crsId ?? null) === tag;

/** The point remembers its former tags, so that undo finds exactly the points that changed. */
export const retagPoint = ({observation}, {from, to}) =>
  bears(observation, from)
    ? {
        observation: {
          ...observation,
          crsId: to,
          formerCrsIds: [...(observation.formerCrsIds ?? []), from],
        },
      }
    : null;

export const untagPoint = ({observation}, {from, to}) => {
  const former = observation.formerCrsIds ?? [];
  if (!bears(observation, from) || former.at(-1) !== to) return null;
  return {observation: {...observation, crsId: to, formerCrsIds: former.slice(0, -1)}};
};

const retagSetup = (setup, {from, to}) => {
  const {station = null, azimuth = null, sights, fixedScale, scaleCrsId = null} = setup;
  const scaled = fixedScale != null && scaleCrsId === from;
  const places = [station, azimuth, ...sights.map(({target}) => target)];
  if (!scaled && !places.some((place) => bears(place, from))) return null;
  const retag = (place) => (bears(place, from) ? {...place, crsId: to} : place);
  return {
    ...(scaled && {scaleCrsId: to}),
    station: retag(station),
    azimuth: retag(azimuth),
    sights: sights.map((sight) => (sight.target ? {...sight, target: retag(sight.target)} : sight)),
  };
};

const retagDesign = ({crsId = null}, {from, to}) => (crsId === from ? {crsId: to} : null);

const retagStake = ({design, line}, {from, to}) =>
  bears(design, from)
    ? {design: {...design, crsId: to}, ...(line && {line: {...line, crsId: to}})}
    : null;

/** By collection, for the job's other records that hold typed coordinates. */
export const RETAGGERS = {
  setups: retagSetup,
  drawings: retagDesign,
  alignments: retagDesign,
  stakeTargets: retagStake,
  stakeRecords: retagStake,
};
