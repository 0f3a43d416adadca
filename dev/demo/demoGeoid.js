// Made-up geoid grids in the layout of NGII's .dat. They have the right size and slope to show the
// app at work, and are wrong by up to metres: never survey with one.

export const DEMO_GEOID_NAME = 'Demo geoid (made up, not for survey)';

const STEP_DEG = 0.01636;

const AROUND_SEOUL = {north: 38.004, west: 126.5, rows: 62, columns: 62};
export const NATIONAL_SIZE = {north: 39.00208, west: 123.99796, rows: 368, columns: 490};

export const demoUndulation = ({lat, lon}) =>
  23.4 - 0.9 * (lat - 37.5) + 1.8 * (lon - 127) + 0.15 * Math.sin(5 * lat) * Math.cos(4 * lon);

/** Lines of latitude, longitude and undulation, north to south and west to east. */
export const demoGeoidText = ({north, west, rows, columns} = AROUND_SEOUL) =>
  Array.from({length: rows * columns}, (_, i) => {
    const lat = north - Math.floor(i / columns) * STEP_DEG;
    const lon = west + (i % columns) * STEP_DEG;
    return `${lat.toFixed(5)}\t${lon.toFixed(5)}\t${demoUndulation({lat, lon}).toFixed(3)}\r\n`;
  }).join('');
