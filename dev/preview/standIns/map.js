import DrawnImagery from './DrawnImagery.jsx';

export const createMapStandIns = () => ({basemap: {Map: DrawnImagery, credit: 'Stand-in'}});
