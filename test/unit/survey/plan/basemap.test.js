import proj4 from 'proj4';
import {createBasemap} from '../../../../src/platform/map/basemap.js';
import {resolveFrame, toJobPosition} from '../../../../src/survey/frame/index.js';
import {basemapCamera} from '../../../../src/survey/plan/basemap.js';
import {toScreen} from '../../../../src/survey/plan/camera.js';
import {viewOf} from '../../support/planScenes.js';

const SEOUL = {lat: 37.5657, lon: 126.978, h: 0};
const EQUATOR_M = 2 * Math.PI * 6378137;

const turned = ([x, y], degrees) => {
  const angle = (degrees * Math.PI) / 180;
  return [x * Math.cos(angle) - y * Math.sin(angle), x * Math.sin(angle) + y * Math.cos(angle)];
};

/** Where a Web Mercator map with this camera, stretched as the plan stretches it, shows a place. */
const onMap = ({lat, lon, zoom, headingDeg, scaleX, scaleY}, place) => {
  const [centre, spot] = [
    [lon, lat],
    [place.lon, place.lat],
  ].map((at) => proj4('EPSG:3857', at));
  const perMetre = (256 * 2 ** zoom) / EQUATOR_M;
  const northUp = [
    (spot[0] - centre[0]) * perMetre * scaleX,
    (centre[1] - spot[1]) * perMetre * scaleY,
  ];
  const [x, y] = turned(northUp, -headingDeg);
  return {x: 200 + x, y: 200 + y};
};

const pair = (dLat, dLon, n, e) => ({
  used: true,
  measured: {lat: SEOUL.lat + dLat, lon: SEOUL.lon + dLon, h: '50'},
  grid: {n, e, elev: '10'},
});

const FRAMES = {
  'the central belt': {crsId: 'KR-TM-CENTRAL'},
  'UTM, two degrees off its meridian': {crsId: 'UTM-52N'},
  'a Bessel grid': {crsId: 'EPSG:5174'},
  'a site grid that is turned and scaled': {
    crsId: 'SITE',
    localization: {
      site: true,
      baseCrsId: 'KR-TM-CENTRAL',
      controlCrsId: 'SITE',
      pairs: [pair(0, 0, '1000', '5000'), pair(0.001, 0, '1060', '5080')],
    },
  },
};

const viewOverSeoul = (frame, scale) => {
  const {n, e} = toJobPosition(frame, SEOUL);
  return viewOf({n: Number(n), e: Number(e), scale});
};

test.each(Object.keys(FRAMES))('imagery lies under a plan in %s to a tenth of a point', (name) => {
  const frame = resolveFrame(FRAMES[name]);
  for (const scale of [0.5, 4, 40]) {
    const view = viewOverSeoul(frame, scale);
    const camera = basemapCamera(frame, view);
    for (const [north, east] of [
      [1, 1],
      [-1, 1],
      [0, -1],
    ]) {
      const place = {
        lat: SEOUL.lat + (north * 0.003) / scale,
        lon: SEOUL.lon + (east * 0.003) / scale,
        h: 0,
      };
      const [map, plan] = [onMap(camera, place), toScreen(view, toJobPosition(frame, place))];
      expect(Math.hypot(map.x - plan.x, map.y - plan.y)).toBeLessThan(0.1);
    }
  }
});

test('the map is turned by the grid convergence that PROJ gives', () => {
  const frame = resolveFrame({crsId: 'UTM-52N'});
  expect(basemapCamera(frame, viewOverSeoul(frame, 1)).headingDeg).toBeCloseTo(360 - 1.23308, 4);
});

test('there is no imagery for unplaced site coordinates, nor at a zoom where it is a blur', () => {
  expect(basemapCamera(resolveFrame({crsId: 'SITE'}), viewOf())).toBeNull();
  const frame = resolveFrame({crsId: 'KR-TM-CENTRAL'});
  expect(basemapCamera(frame, viewOverSeoul(frame, 40)).zoom).toBe(19);
  expect(basemapCamera(frame, viewOverSeoul(frame, 400))).toBeNull();
});

test('the phone gets a satellite map for viewing only, and none without a key', () => {
  expect(createBasemap('MapView', '')).toBeNull();
  const {type, props} = createBasemap('MapView', 'key').Map.type({
    lat: 37,
    lon: 127,
    headingDeg: 2,
    zoom: 18.5,
  });
  expect([type, props]).toMatchObject([
    'MapView',
    {
      mapType: 'satellite',
      scrollEnabled: false,
      camera: {center: {latitude: 37, longitude: 127}, heading: 2, pitch: 0, zoom: 18.5},
    },
  ]);
});
