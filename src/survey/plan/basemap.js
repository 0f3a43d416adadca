import {fromJobPosition} from '../frame/index.js';
import {toDegrees, toRadians, wrapAzimuth} from '../plane.js';

const WORLD_POINTS_AT_ZOOM_0 = 256;

// The map clamps a zoom that it has no imagery for, which would pull it out of register. So it is
// never asked for one outside this range, and is magnified past it until that is only a blur.
const MIN_ZOOM = 6;
const MAX_ZOOM = 19;
const MAX_MAGNIFICATION = 16;

/** Web Mercator, in widths of the world, x to the east and y to the north. */
const mercator = ({lat, lon}) => ({
  x: lon / 360,
  y: Math.asinh(Math.tan(toRadians(lat))) / (2 * Math.PI),
});

/**
 * The web map's camera that lies under a plan's camera: `{lat, lon, headingDeg, zoom}`, and the
 * `scaleX` and `scaleY` to apply to it along true east and north. The two differ by up to 0.7%,
 * since Web Mercator treats the ellipsoid as a sphere. Null where there is no imagery to show.
 *
 * It is measured from where a metre of the job's grid lands on the map, so that convergence, scale
 * factor, datum and localization are all included.
 */
export const basemapCamera = (frame, {n, e, scale}) => {
  const places = [
    {n, e},
    {n: n + 1, e},
    {n, e: e + 1},
  ].map((at) => fromJobPosition(frame, at));
  if (!places.every(Boolean)) return null;
  const [centre, north, east] = places.map(mercator);
  const perMetreX = Math.hypot(north.x - centre.x, east.x - centre.x);
  const perMetreY = Math.hypot(north.y - centre.y, east.y - centre.y);
  const headingRad = Math.atan2((north.x - centre.x) / perMetreX, (north.y - centre.y) / perMetreY);

  const idealZoom = Math.log2(scale / perMetreX / WORLD_POINTS_AT_ZOOM_0);
  const zoom = Math.min(MAX_ZOOM, idealZoom);
  const scaleX = 2 ** (idealZoom - zoom);
  if (!(zoom >= MIN_ZOOM && scaleX <= MAX_MAGNIFICATION)) return null;
  const {lat, lon} = places[0];
  const headingDeg = toDegrees(wrapAzimuth(headingRad));
  return {lat, lon, headingDeg, zoom, scaleX, scaleY: (scaleX * perMetreX) / perMetreY};
};
