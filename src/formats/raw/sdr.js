import {asSlope} from './polar.js';
import {declared, READ_ANGLE, READ_LENGTH} from './units.js';

const {degrees, gon, mil} = READ_ANGLE;
const {metres, feet, usFeet} = READ_LENGTH;
const ANGLES = {1: degrees, 2: gon, 3: mil, 4: degrees};
const LENGTHS = {1: metres, 2: feet, 3: usFeet};

const SDR33 = {name: 16, number: 16};
const SDR2X = {name: 4, number: 10};
const FIRST_FIELD = 4;
const FROM_HORIZON = /^.{49}[1-3]2(?:\s|$|-?\d+\.)/;
const DOUBLE_BYTE = /[\u1100-\ud7ff\uf900-\uff60]/g;
const PADDED_BY_CHARACTER = /^(?:.{35}|.{51}) \S/;
const FILLER = '\uffff';

/** Columns count bytes, and a Korean, Chinese or Japanese character takes two. */
const inColumns = (line) =>
  PADDED_BY_CHARACTER.test(line) ? line : line.replace(DOUBLE_BYTE, `$&${FILLER}`);

/** A record's names, then its numbers, then the rest of the line. */
const fieldsOf = (line, widths, names, numbers) => {
  const text = inColumns(line);
  const fields = [];
  let at = FIRST_FIELD;
  for (let i = 0; i < names + numbers; i += 1) {
    const end = at + (i < names ? widths.name : widths.number);
    fields.push(text.slice(at, end).trim());
    at = end;
  }
  fields.push(text.slice(at).trim());
  return text === line ? fields : fields.map((field) => field.replaceAll(FILLER, ''));
};

const createReader = (book) => {
  let file = null;
  let fromHorizon = false;

  const settings = () => {
    if (!file) book.notice('rawFile.noUnits');
    file ??= {widths: SDR33, angle: degrees, length: metres, eastFirst: false};
    return file;
  };
  const split = (line, names, numbers) => fieldsOf(line, settings().widths, names, numbers);

  const placeOf = (first, second, elev) => ({
    n: file.length(file.eastFirst ? second : first),
    e: file.length(file.eastFirst ? first : second),
    elev: file.length(elev),
  });

  /** A reduced record is oriented, and runs from mark to mark. */
  const reduced = () => ({isAzimuth: true, targetHeightM: book.currentStand().heightM});

  const readHeader = (line) => {
    if (!/^00..SDR/i.test(line)) return;
    const [angle, length, , , order] = line.slice(-6);
    file = {
      widths: /^00..SDR ?2/i.test(line) ? SDR2X : SDR33,
      angle: declared(ANGLES, angle),
      length: declared(LENGTHS, length),
      eastFirst: declared({1: false, 2: true}, order),
    };
  };

  const readInstrument = (line) => {
    fromHorizon = FROM_HORIZON.test(line);
  };

  const readStation = (line) => {
    const [name, first, second, elev, height, code] = split(line, 1, 4);
    book.station({name, code, heightM: file.length(height), ...placeOf(first, second, elev)});
  };

  const readTargetHeight = (line) => {
    const [height] = split(line, 0, 1);
    book.targetHeightM = file.length(height) ?? '0';
  };

  const readScale = (line) => book.declareScale(split(line, 0, 1)[0]);

  const readBacksight = (line) => {
    const [station, name, azimuth, hz] = split(line, 2, 2);
    book.standAt(station);
    book.backsight({name, azimuthDeg: file.angle(azimuth), hzDeg: file.angle(hz || azimuth)});
  };

  const readPoint = (line) => {
    const [name, first, second, elev, code] = split(line, 1, 3);
    book.point({name, code, ...placeOf(first, second, elev)});
  };

  const readObservation = (line) => {
    const [station, name, slope, vertical, hz, code] = split(line, 2, 3);
    book.standAt(station);
    const isReduced = line.startsWith('MC', 2);
    const angle = file.angle(vertical);
    const zenithDeg = fromHorizon && !isReduced && angle != null ? 90 - angle : angle;
    const shot = {name, code, hzDeg: file.angle(hz), zenithDeg, slopeM: file.length(slope)};
    book.shot(isReduced ? {...shot, ...reduced()} : shot);
  };

  const readReduction = (line) => {
    const [station, name, azimuth, level, rise, code] = split(line, 2, 3);
    if (!level || station !== book.currentStand().name) return;
    const slope = asSlope({levelM: file.length(level), riseM: file.length(rise)});
    book.shot({name, code, hzDeg: file.angle(azimuth), ...slope, ...reduced(), isSetupSight: true});
  };

  const readNote = (line) => {
    if (line.startsWith('13DU3') && file?.length === feet) file.length = usFeet;
  };

  const records = new Map([
    ['00', readHeader],
    ['01', readInstrument],
    ['02', readStation],
    ['03', readTargetHeight],
    ['06', readScale],
    ['07', readBacksight],
    ['08', readPoint],
    ['09', readObservation],
    ['11', readReduction],
    ['13', readNote],
  ]);
  return (line) => records.get(line.slice(0, 2))?.(line);
};

export const sdr = {
  signs: [/(?:^|[^ -~]) *00[A-Z]{2}SDR ?[23]/i, /^08(?:KI|TP|CO)[^,;\t\n]{16}[ \d.-]{24}/m],
  setupRecord: /^0[237]/,
  createReader,
};
