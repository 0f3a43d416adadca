import {Problem} from '../../survey/problem.js';
import {toDegrees} from '../../survey/plane.js';
import {asSlope} from './polar.js';
import {circleDegrees, declared, READ_ANGLE, READ_LENGTH} from './units.js';

const ANGLES = {D: READ_ANGLE.dms, G: READ_ANGLE.gon};
const LENGTHS = {M: READ_LENGTH.metres, F: READ_LENGTH.feet};

const createReader = (book) => {
  let units = null;
  let named = null;
  let lastShot = null;

  const unitsNow = () => {
    if (!units) book.notice('rawFile.noUnits');
    units ??= {angle: ANGLES.D, length: LENGTHS.M};
    return units;
  };
  const angle = (text) => unitsNow().angle(text);
  const length = (text) => unitsNow().length(text);

  const subject = () => {
    if (!named) throw new Problem('rawFile.noName');
    return named;
  };

  const nameTarget = ([name, height, code]) => {
    [named, lastShot] = [null, null];
    book.targetHeightM = length(height) ?? book.targetHeightM;
    named = {name, code};
  };

  const shoot = (hz, values) => {
    lastShot = book.shot({...subject(), hzDeg: angle(hz), ...asSlope(values)});
  };

  const records = {
    UNITS: ([lengths, angles = '']) => {
      units = {
        length: declared(LENGTHS, lengths.toUpperCase()),
        angle: declared(ANGLES, angles.toUpperCase()),
      };
    },
    SCALE: ([gridFactor]) => book.declareScale(gridFactor),
    STN: ([name, height, code]) => {
      named = {name, code};
      book.station({name, heightM: length(height)});
    },
    BKB: ([name, azimuth, hz]) => {
      named = {name};
      book.backsight({name, azimuthDeg: angle(azimuth), hzDeg: angle(hz)});
    },
    XYZ: ([e, n, elev]) => {
      book.point({...subject(), n: length(n), e: length(e), elev: length(elev)});
    },
    NEZ: ([n, e, elev]) => records.XYZ([e, n, elev]),
    BS: (values) => {
      nameTarget(values);
      named.isSetupSight = true;
    },
    FS: nameTarget,
    SS: nameTarget,
    HV: ([hz, zenith]) => shoot(hz, {zenithDeg: angle(zenith)}),
    SD: ([hz, zenith, slope]) => shoot(hz, {zenithDeg: angle(zenith), slopeM: length(slope)}),
    HD: ([hz, level, rise]) => shoot(hz, {levelM: length(level), riseM: length(rise)}),
    OFFSET: (values) => {
      const [out, right, up] = [0, 1, 2].map((i) => length(values[i]) ?? '0');
      const angleDeg = circleDegrees(toDegrees(Math.atan2(right, out)));
      if (lastShot) {
        lastShot.shift = {angleDeg, distanceM: Math.hypot(out, right).toFixed(6), dH: up};
      }
    },
  };

  return (line) => {
    const keyword = /^\w*/.exec(line)[0].toUpperCase();
    if (!Object.hasOwn(records, keyword)) return;
    const values = line.slice(keyword.length).split(',');
    records[keyword](values.map((value) => value.trim()));
  };
};

export const gts7 = {
  signs: [
    /^ *UNITS[ \t]+[MF], ?[DG]/im,
    /^ *(?:STN|[BFS]S)[ \t]+\S.{0,200}\s+(?:SD|H[DV]|XYZ|NEZ)[ \t]+[-\d]/im,
  ],
  setupRecord: /^(?:STN|BKB)/i,
  createReader,
};
