import {declared, READ_ANGLE, READ_LENGTH, withPoint} from './units.js';

const {dms, gon, mil} = READ_ANGLE;
const {metres, feet, usFeet} = READ_LENGTH;

const ZENITH_ORIGINS = {zenith: false, horizon: true, horizontal: true, compass: true};

/** The comment records that are settings: the setting's name, and its values as the file spells them. */
const SETTINGS = new Map([
  ['angleunits', ['angle', {dddmmss: dms, gon, gons: gon, mil, mils: mil, mils6400: mil}]],
  [
    'distunits',
    ['length', {metres, meters: metres, feet, feetint: feet, feetus: usFeet, usfeet: usFeet}],
  ],
  ['coordorder', ['eastFirst', {nez: false, enz: true}]],
  ['zeroazimuth', ['northDeg', {north: 0, south: 180}]],
  ['zerova', ['fromHorizon', ZENITH_ORIGINS]],
  ['va', ['fromHorizon', ZENITH_ORIGINS]],
]);

const COORDINATE_RECORDS = new Set(['UP', 'MP', 'MC', 'CC', 'RE']);

/** How many fields stand between a reading's point name and its target height. */
const READING_RECORDS = new Map(Object.entries({SS: 0, F1: 0, F2: 0, CP: 1, SO: 1}));

const plain = (text) => text.toLowerCase().replace(/[^a-z\d]/g, '');

const createReader = (book) => {
  const file = {angle: dms, length: metres, eastFirst: false, northDeg: 0, fromHorizon: false};
  let hasUnits = false;
  let constantM = null;

  const readComment = (line) => {
    const prism = /Prism: ?(-?\d{1,3})/i.exec(line);
    if (prism) constantM = withPoint(prism[1], 3);
    const [label, value = ''] = line.slice(3).split(':');
    const [setting, choices] = SETTINGS.get(plain(label)) ?? [];
    if (setting) file[setting] = declared(choices, plain(value));
    hasUnits ||= setting === 'angle';
  };

  const readPoint = ([name, , first, second, elev, code]) =>
    book.point({
      name,
      code,
      n: file.length(file.eastFirst ? second : first),
      e: file.length(file.eastFirst ? first : second),
      elev: file.length(elev),
    });

  const readStation = ([name, , backsight, , height, azimuth, hz]) => {
    if (!hasUnits) book.notice('rawFile.noUnits');
    book.station({name, heightM: file.length(height)});
    const azimuthDeg = azimuth ? file.angle(azimuth) + file.northDeg : null;
    if (hz) book.backsight({name: backsight, azimuthDeg, hzDeg: file.angle(hz)});
  };

  const readShot = (type, [name, ...rest]) => {
    const [height, slope, hz, vertical, , code] = rest.slice(READING_RECORDS.get(type));
    book.targetHeightM = file.length(height) ?? book.targetHeightM;
    const isSetupSight = type[0] === 'F';
    // The reading to the backsight is written before the circle is set, so it orients nothing.
    if (isSetupSight && (!name || name === book.currentStand().backsight?.name)) return;
    const angle = file.angle(vertical);
    const zenithDeg = file.fromHorizon && angle != null ? 90 - angle : angle;
    const slopeM = file.length(slope);
    book.shot({name, code, hzDeg: file.angle(hz), zenithDeg, slopeM, constantM, isSetupSight});
  };

  return (line) => {
    const [head, ...fields] = line.split(',').map((field) => field.trim());
    const type = head.toUpperCase();
    if (type === 'CO') readComment(line);
    else if (type === 'ST') readStation(fields);
    else if (COORDINATE_RECORDS.has(type)) readPoint(fields);
    else if (READING_RECORDS.has(type)) readShot(type, fields);
  };
};

export const nikon = {
  signs: [
    /^ *CO, ?(?:\w+ RAW data|Dist Units|Angle Units)/im,
    /^(?:SS|F1),(?:[^,\n]*,){5} ?\d\d?:\d\d:\d\d/m,
  ],
  setupRecord: /^ST/i,
  createReader,
};
