import {GOOGLE_MAPS_API_KEY} from '@env';
import MapView from 'react-native-maps';
import {createBasemap} from './basemap.js';

export const createMapAdapters = () => ({basemap: createBasemap(MapView, GOOGLE_MAPS_API_KEY)});
