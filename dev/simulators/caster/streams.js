import proj4 from 'proj4';
import {observationMessage, stationMessage} from '../rtcm.js';
import {displaced} from '../world.js';

/** Each base keeps its distance from the rover, wherever that is placed. */
export const MOUNTPOINTS = [
  {name: 'FAR-RTCM32', title: 'Far base', from: {north: -36_000, east: 27_000}},
  {name: 'NEAR-RTCM32', title: 'Near base', from: {north: 3000, east: 4000}},
  {name: 'VRS-RTCM32', title: 'Virtual base', from: {north: 8, east: 6}, virtual: true},
];

// The sizes of MSM4 messages for GPS, GLONASS, Galileo and BeiDou.
const OBSERVATION_BYTES = {1074: 180, 1084: 120, 1094: 150, 1124: 190};

const earthCentred = proj4('WGS84', '+proj=geocent +datum=WGS84');

export const sourceTable = (rover) => {
  const rows = MOUNTPOINTS.map(({name, title, from, virtual}) => {
    const {lat, lon} = displaced(rover, from);
    const content = 'RTCM 3.2;1005(1),1074(1),1084(1),1094(1),1124(1);2;GPS+GLO+GAL+BDS;SIM;KOR';
    const kind = virtual ? '1;1' : '0;0';
    return `STR;${name};${title};${content};${lat.toFixed(4)};${lon.toFixed(4)};${kind};sim;none;B;N;5600;`;
  });
  return [...rows, 'ENDSOURCETABLE', ''].join('\r\n');
};

export const oneSecondOf = ({from}, rover, second) => {
  const {lat, lon, h} = displaced(rover, from);
  const observations = Object.entries(OBSERVATION_BYTES).map(([type, size]) =>
    observationMessage(type, size, second),
  );
  return Buffer.concat([stationMessage(earthCentred.forward([lon, lat, h])), ...observations]);
};
