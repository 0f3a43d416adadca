const RADIANS = Math.PI / 180;
const EQUATOR_RADIUS_M = 6_378_137;
const ECCENTRICITY_SQUARED = 0.0066943800229;

const SEOUL_PLAZA = {lat: 37.5657, lon: 126.978, h: 55};

/** A position some metres to the true north, east and up of another. */
export const displaced = ({lat, lon, h}, {north = 0, east = 0, up = 0}) => {
  const flattened = 1 - ECCENTRICITY_SQUARED * Math.sin(lat * RADIANS) ** 2;
  const primeVertical = EQUATOR_RADIUS_M / Math.sqrt(flattened);
  const meridian = (primeVertical * (1 - ECCENTRICITY_SQUARED)) / flattened;
  return {
    lat: lat + north / meridian / RADIANS,
    lon: lon + east / (primeVertical * Math.cos(lat * RADIANS)) / RADIANS,
    h: h + up,
  };
};

/** The truth that every simulated instrument observes: where the pole's tip is, and how long it is. */
export const createWorld = () => {
  let tip = SEOUL_PLAZA;
  let poleHeightM = 2;
  return {
    tip: () => tip,
    poleHeightM: () => poleHeightM,
    place: ({lat, lon, h}) => {
      if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) throw new Error('That is not on Earth.');
      tip = {lat: Number(lat), lon: Number(lon), h: Number(h ?? tip.h)};
    },
    walk: (step) => {
      tip = displaced(tip, step);
    },
    setPoleHeight: (metres) => {
      poleHeightM = Number(metres);
    },
  };
};
