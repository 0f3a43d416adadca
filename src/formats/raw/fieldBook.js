import {Problem} from '../../survey/problem.js';
import {MAX_CODE, MAX_NAME} from '../../survey/records/points.js';
import {circleDegrees} from './units.js';

const MAX_COORDINATE_M = 1e8;
const MAX_SLOPE_M = 1e5;

const checkedName = (name) => {
  if (!name) throw new Problem('rawFile.noName');
  if (name.length > MAX_NAME) throw new Problem('rawFile.longName', {max: MAX_NAME});
  return name;
};

const checkedPlace = ({n, e, elev = null}) => {
  if (n == null && e == null) return null;
  if (n == null || e == null || Math.hypot(n, e, elev) > MAX_COORDINATE_M) {
    throw new Problem('rawFile.damagedLine');
  }
  return {n, e, elev};
};

/**
 * What every format's reader writes down, in metres and degrees and in the file's order. An entry
 * is a `point` (stated coordinates) or a `shot`. A shot has its `stand`: the instrument over a
 * station, with one height and one orientation.
 */
export const createFieldBook = () => {
  const book = {entries: [], notices: new Map(), line: 0, scale: 1, targetHeightM: '0'};
  let stand = {name: null, heightM: '0', shots: []};

  const add = (entry) => {
    entry.line = book.line;
    book.entries.push(entry);
    return entry;
  };

  /** Shots that were already taken keep the height and orientation that they had. */
  const amendStand = (changes) => {
    if (stand.shots.length > 0) stand = {...stand, shots: [], earlier: stand};
    Object.assign(stand, changes);
  };

  book.notice = (key, params = {}) => {
    if (!book.notices.has(key)) book.notices.set(key, {key, params});
  };

  book.declareScale = (text) => {
    if (!text) return;
    if (!(Math.abs(text - 1) < 0.1)) throw new Problem('rawFile.damagedLine');
    book.scale = Number(text);
  };

  /** A GNSS point in degrees. Its reader marks it `isPlaced` when its grid values follow. */
  book.unplaced = ({name, code, ...degrees}) =>
    add({type: 'unplaced', name: checkedName(name), code: code.slice(0, MAX_CODE), ...degrees});

  book.point = ({name, code = '', ...values}) => {
    const place = checkedPlace(values);
    if (place) add({type: 'point', name: checkedName(name), code: code.slice(0, MAX_CODE), place});
  };

  book.station = ({heightM, ...point}) => {
    book.point(point);
    stand = {name: checkedName(point.name), heightM: heightM ?? stand.heightM, shots: []};
  };

  /** For records that name their station again. */
  book.standAt = (name) => {
    if (name && name !== stand.name && !stand.isDamaged) book.station({name});
  };

  book.instrumentHeight = (heightM) => {
    if (heightM != null && Number(heightM) !== Number(stand.heightM)) amendStand({heightM});
  };

  book.backsight = ({name, azimuthDeg, hzDeg}) => {
    const backsight = {name, azimuthDeg: circleDegrees(azimuthDeg), hzDeg: circleDegrees(hzDeg)};
    if (backsight.hzDeg == null) throw new Problem('rawFile.damagedLine');
    amendStand({backsight});
  };

  book.currentStand = () => stand;

  /** After a station, backsight or height that cannot be read, no shot can be placed. */
  book.loseStand = () => {
    stand = {name: null, heightM: stand.heightM, shots: [], isDamaged: true};
  };

  /**
   * `isAzimuth` says that `hzDeg` is already oriented, and `place` holds the coordinates that the
   * instrument worked out. `isSetupSight` marks a reading that makes no second copy of a known point.
   */
  book.shot = ({name, code = '', place, isAzimuth, isSetupSight, ...values}) => {
    if (values.hzDeg == null || values.slopeM > MAX_SLOPE_M) {
      throw new Problem('rawFile.damagedLine');
    }
    const constantM = values.constantM ?? null;
    const shot = add({
      type: 'shot',
      name: checkedName(name),
      code: code.slice(0, MAX_CODE),
      place: place ? checkedPlace(place) : null,
      isAzimuth,
      isSetupSight,
      stand,
      scale: book.scale,
      reading: {
        hzDeg: circleDegrees(values.hzDeg),
        zenithDeg: circleDegrees(values.zenithDeg),
        slopeM: values.slopeM > 0 && values.zenithDeg != null ? values.slopeM : null,
        targetHeightM: values.targetHeightM ?? book.targetHeightM,
        prismConstantM: constantM,
        appliedConstantM: constantM,
      },
    });
    stand.shots.push(shot);
    return shot;
  };

  return book;
};
