import {difference, storedMetres} from '../../survey/decimal.js';
import {Problem} from '../../survey/problem.js';
import {MAX_NOTE} from '../../survey/records/points.js';
import {asSlope} from './polar.js';
import {declared, READ_ANGLE, READ_LENGTH} from './units.js';

const ANGLES = {0: READ_ANGLE.dms, 1: READ_ANGLE.gon};
const LENGTHS = {0: READ_LENGTH.feet, 1: READ_LENGTH.metres, 2: READ_LENGTH.usFeet};

// Grid coordinates of a GNSS point are always written as a note, and the mode sometimes is.
const NOTE_WITH_DATA = /^--(?=(?:GS|MO),)/i;
const NOT_FIXED = /^--.*STATUS: ?(?:FLOAT|DGPS|DGNSS|AUTO|SINGLE|WAAS|SBAS)/i;
const BEARING = /^([NS])(.+)([EW])$/i;

const parseRecord = (line) => {
  const noteAt = line.search(/, *--/);
  const [type, ...items] = (noteAt < 0 ? line : line.slice(0, noteAt)).split(',');
  const tags = {note: noteAt < 0 ? '' : line.slice(line.indexOf('--', noteAt) + 2).trim()};
  for (const untrimmed of items) {
    const item = untrimmed.trim();
    const length = /^[NE](?![A-Z])/i.test(item) ? 1 : 2;
    tags[item.slice(0, length).toUpperCase()] = item.slice(length).trim();
  }
  return [type.trim().toUpperCase(), tags];
};

const createReader = (book) => {
  let mode = null;
  let gnssLine = null;
  let hasPoleHeight = false;

  const modeNow = () => {
    if (!mode) book.notice('rawFile.noUnits');
    mode ??= {angle: ANGLES[0], length: LENGTHS[1], northDeg: 0};
    return mode;
  };
  const angle = (text) => modeNow().angle(text);
  const length = (text) => modeNow().length(text);
  const azimuth = (text) => (text ? angle(text) + mode.northDeg : null);

  const bearing = (text) => {
    const [, from, size, towards] = BEARING.exec(text.toUpperCase()) ?? [];
    if (!size) throw new Problem('rawFile.damagedLine');
    const isClockwise = (from === 'N') === (towards === 'E');
    return (from === 'N' ? 0 : 180) + (isClockwise ? 1 : -1) * angle(size);
  };

  const directionOf = ({AR, AZ, BR, AL, DR, DL}) => {
    if (AR) return {hzDeg: angle(AR)};
    if (AZ || BR) return {hzDeg: AZ ? azimuth(AZ) : bearing(BR), isAzimuth: true};
    const backDeg = Number(book.currentStand().backsight?.hzDeg ?? 0);
    if (AL) return {hzDeg: backDeg - angle(AL)};
    return {hzDeg: DR || DL ? backDeg + 180 + (DR ? angle(DR) : -angle(DL)) : null};
  };

  const slopeOf = ({ZE, VA, CE, SD, HD}) =>
    asSlope({
      zenithDeg: VA ? 90 - angle(VA) : angle(ZE),
      slopeM: length(SD),
      levelM: length(HD),
      riseM: length(CE),
    });

  const pointOf = ({PN, OP, N, E, EL, note}) => ({
    name: PN ?? OP,
    code: note,
    n: length(N),
    e: length(E),
    elev: length(EL),
  });

  const readPoint = (tags) => {
    book.point(pointOf(tags));
    if (gnssLine && gnssLine.name === tags.PN) gnssLine.isPlaced = true;
  };

  // Whatever the job's units, these are DD.MMSS and the antenna's ellipsoidal height in metres.
  const readGnss = ({PN, LA, LN, EL, note}) => {
    const [lat, lon] = [LA, LN].map(READ_ANGLE.dms);
    const antennaM = READ_LENGTH.metres(EL);
    if (!(Math.abs(lat ?? NaN) <= 90 && Math.abs(lon ?? NaN) <= 180)) {
      throw new Problem('rawFile.damagedLine');
    }
    const h = hasPoleHeight ? storedMetres(difference(antennaM, book.targetHeightM)) : null;
    gnssLine = book.unplaced({name: PN, code: note, lat, lon, h});
  };

  // Only its coordinates are imported, so a poor shot would look as good as the rest.
  const readPoorQuality = (line) => {
    const point = book.entries.at(-1);
    if (!gnssLine || point.name !== gnssLine.name) return;
    point.note = line.slice(2, MAX_NOTE);
    book.notice('importing.notFixed', {name: point.name});
  };

  const readHeights = ({HI, HR}) => {
    book.instrumentHeight(length(HI));
    book.targetHeightM = length(HR) ?? book.targetHeightM;
    hasPoleHeight ||= Boolean(HR);
  };

  const readShot = (tags, isSetupSight = false) => {
    if (angle(tags.ZE) < 0) throw new Problem('rawFile.damagedLine');
    book.standAt(tags.OP);
    readHeights(tags);
    const target = {name: tags.FP ?? tags.BP, code: tags.note, isSetupSight};
    book.shot({...target, ...directionOf(tags), ...slopeOf(tags)});
  };

  // Each set of angles opens on the backsight in face left, perhaps with the circle moved.
  const readSetBacksight = (tags) => {
    book.standAt(tags.OP);
    const {backsight} = book.currentStand();
    const name = tags.FP ?? tags.BP;
    if (tags.AR && !(angle(tags.ZE) > 180)) {
      const azimuthDeg = backsight?.name === name ? backsight.azimuthDeg : null;
      book.backsight({name, azimuthDeg, hzDeg: angle(tags.AR)});
    }
    readShot(tags, true);
  };

  const records = {
    MO: ({AD = '0', UN, AU = '0', SF}) => {
      const northDeg = declared({0: 0, 1: 180}, AD);
      mode = {angle: declared(ANGLES, AU), length: declared(LENGTHS, UN), northDeg};
      book.declareScale(SF);
    },
    OC: (tags) => book.station(pointOf(tags)),
    BK: ({OP, BP, BS, BC}) => {
      book.standAt(OP);
      book.backsight({name: BP, azimuthDeg: azimuth(BS), hzDeg: angle(BC) ?? 0});
    },
    GPS: readGnss,
    LS: readHeights,
    ...Object.fromEntries([
      ...['SP', 'AP', 'GS'].map((type) => [type, readPoint]),
      ...['SS', 'TR', 'SK', 'FD', 'FR', 'RF'].map((type) => [type, readShot]),
      ...['BD', 'BR', 'RB'].map((type) => [type, readSetBacksight]),
    ]),
  };

  return (line) => {
    const text = line.replace(NOTE_WITH_DATA, '');
    if (NOT_FIXED.test(text)) readPoorQuality(text);
    if (text[0] === '-') return;
    const [type, tags] = parseRecord(text);
    if (Object.hasOwn(records, type)) records[type](tags);
  };
};

export const rw5 = {
  signs: [
    /^ *(?:--)?(?:JB, ?NM|MO, ?AD\d|(?:OC|BK|SS|TR), ?OP[^,\n]*, ?(?:N|BP|FP)|(?:SP|GPS), ?PN)/im,
  ],
  setupRecord: /^(?:OC|BK|LS|BD)/i,
  createReader,
};
