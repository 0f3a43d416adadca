import {createElement, memo} from 'react';

const VIEW_ONLY = {
  style: {flex: 1},
  provider: 'google',
  mapType: 'satellite',
  scrollEnabled: false,
  zoomEnabled: false,
  rotateEnabled: false,
  pitchEnabled: false,
  toolbarEnabled: false,
  showsCompass: false,
};

/** `{Map, credit}`, or null with no key, since Google's map stops the app if it is shown without one. */
export const createBasemap = (MapView, apiKey) => {
  if (!apiKey) return null;
  const SatelliteMap = ({lat, lon, headingDeg, zoom}) =>
    createElement(MapView, {
      ...VIEW_ONLY,
      camera: {center: {latitude: lat, longitude: lon}, heading: headingDeg, pitch: 0, zoom},
    });
  return {Map: memo(SatelliteMap), credit: '© Google'};
};
