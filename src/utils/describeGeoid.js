const degrees = (value, places) => Number(Math.abs(value).toFixed(places));

const latitude = (lat) => `${degrees(lat, 3)}°${lat < 0 ? 'S' : 'N'}`;

const longitude = (lon) =>
  lon > 180 ? longitude(lon - 360) : `${degrees(lon, 3)}°${lon < 0 ? 'W' : 'E'}`;

export const formatLatitudes = ({south, north}) => `${latitude(south)} – ${latitude(north)}`;

export const formatLongitudes = ({west, east}) => `${longitude(west)} – ${longitude(east)}`;

export const formatSpacing = (latStep, lonStep) =>
  [...new Set([latStep, lonStep].map((step) => `${degrees(step, 5)}°`))].join(' × ');

export const geoidExtent = ({bounds}) => `${formatLatitudes(bounds)}\n${formatLongitudes(bounds)}`;

/** The geoid of a resolved frame, in words. */
export const geoidLabel = (t, {geoidKind, geoid}) => {
  if (geoid) return geoid.name;
  return t(geoidKind === 'none' ? 'geoids.noGeoid' : 'geoids.notInstalled');
};
