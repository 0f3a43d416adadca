/** A job in its own coordinates, tied to the Earth only by a localization. */
export const SITE_CRS_ID = 'SITE';

export const DEFAULT_CRS_ID = 'KR-TM-CENTRAL';

const TOKYO_CORRECTION_DEG = 10.405 / 3600;

const BELTS = {
  west: {title: 'West Belt', lon0: 125},
  central: {title: 'Central Belt', lon0: 127},
  jeju: {title: 'Central Belt Jeju', lon0: 127, falseN: 550000},
  east: {title: 'East Belt', lon0: 129},
  eastSea: {title: 'East Sea Belt', lon0: 131},
};

const SERIES = {
  korea: {title: 'Korea TM', ellipsoid: 'GRS80', falseN: 600000, shiftDeg: 0},
  before2010: {title: 'Korea TM before 2010', ellipsoid: 'GRS80', falseN: 500000, shiftDeg: 0},
  bessel: {
    title: 'Korea Bessel',
    ellipsoid: 'Bessel',
    falseN: 500000,
    shiftDeg: TOKYO_CORRECTION_DEG,
  },
};

const koreanBelt = (series, belt, epsg, id = `EPSG:${epsg}`) => ({
  id,
  epsg,
  series,
  belt,
  name: `${SERIES[series].title} ${BELTS[belt].title}`,
  korean: true,
  ellipsoid: SERIES[series].ellipsoid,
  lat0: 38,
  lon0: BELTS[belt].lon0 + SERIES[series].shiftDeg,
  k0: 1,
  falseE: 200000,
  falseN: BELTS[belt].falseN ?? SERIES[series].falseN,
  halfWidthDeg: 1,
});

const UTM_K = {
  id: 'KR-UTMK',
  epsg: 5179,
  series: 'utmK',
  name: 'Korea UTM-K',
  korean: true,
  ellipsoid: 'GRS80',
  lat0: 38,
  lon0: 127.5,
  k0: 0.9996,
  falseE: 1000000,
  falseN: 2000000,
  halfWidthDeg: 4.5,
};

const utmZone = (zone, hemisphere) => ({
  id: `UTM-${zone}${hemisphere}`,
  epsg: (hemisphere === 'N' ? 32600 : 32700) + zone,
  series: 'utm',
  name: `UTM ${zone}${hemisphere}`,
  zone,
  hemisphere,
  ellipsoid: 'WGS84',
  lat0: 0,
  lon0: 6 * zone - 183,
  k0: 0.9996,
  falseE: 500000,
  falseN: hemisphere === 'N' ? 0 : 10000000,
  halfWidthDeg: 3,
});

export const KOREAN_SYSTEMS = [
  koreanBelt('korea', 'west', 5185, 'KR-TM-WEST'),
  koreanBelt('korea', 'central', 5186, 'KR-TM-CENTRAL'),
  koreanBelt('korea', 'east', 5187, 'KR-TM-EAST'),
  koreanBelt('korea', 'eastSea', 5188, 'KR-TM-EASTSEA'),
  UTM_K,
  ...Object.keys(BELTS).map((belt, i) => koreanBelt('before2010', belt, 5180 + i)),
  ...Object.keys(BELTS).map((belt, i) => koreanBelt('bessel', belt, 5173 + i)),
];

export const UTM_SYSTEMS = Array.from({length: 60}, (_, i) => i + 1).flatMap((zone) => [
  utmZone(zone, 'N'),
  utmZone(zone, 'S'),
]);

export const NAMED_SYSTEMS = [...KOREAN_SYSTEMS, ...UTM_SYSTEMS];

const SITE = {id: SITE_CRS_ID, epsg: null, series: 'site', name: 'Site coordinates'};

const BY_ID = new Map([...NAMED_SYSTEMS, SITE].map((crs) => [crs.id, crs]));

/** The least and greatest value of each parameter of a custom projection, in the id's order. */
export const CUSTOM_LIMITS = {
  lat0: {min: -89, max: 89},
  lon0: {min: -180, max: 180},
  k0: {min: 0.99, max: 1.01},
  falseE: {min: -1e8, max: 1e8},
  falseN: {min: -1e8, max: 1e8},
};

const CUSTOM_PARAMS = Object.keys(CUSTOM_LIMITS);
const CUSTOM_ID = /^TM:(GRS80|WGS84|Bessel)((?::-?\d{1,9}(?:\.\d{1,12})?){5})$/;

const shortest = (name, value) =>
  Number(value)
    .toFixed(name.startsWith('false') ? 4 : 12)
    .replace(/\.?0+$/, '');

/** A custom transverse Mercator is spelled out in its id, so that it needs no record to travel. */
export const customCrsId = (params) =>
  ['TM', params.ellipsoid, ...CUSTOM_PARAMS.map((name) => shortest(name, params[name]))].join(':');

const customCrs = (id) => {
  const [, ellipsoid, numbers] = CUSTOM_ID.exec(id) ?? [];
  if (!ellipsoid) return null;
  const values = numbers.slice(1).split(':').map(Number);
  const params = CUSTOM_PARAMS.map((name, i) => [name, values[i]]);
  const inRange = ([name, value]) =>
    value >= CUSTOM_LIMITS[name].min && value <= CUSTOM_LIMITS[name].max;
  if (!params.every(inRange)) return null;
  return {
    id,
    epsg: null,
    series: 'custom',
    name: 'Custom TM',
    ellipsoid,
    halfWidthDeg: 3,
    ...Object.fromEntries(params),
  };
};

/** The system's name and parameters, or null for an id that names none. */
export const crsById = (id) => BY_ID.get(id) ?? customCrs(id);

/** True where the way from GNSS positions to this system is known only to about a metre. */
export const hasDatumShift = (crsId) => crsById(crsId)?.ellipsoid === 'Bessel';
