import {gsiAngle, gsiLength, gsiPrismConstant, gsiText, gsiWords} from './gsiWords.js';
import {asSlope} from './polar.js';
import {READ_LENGTH} from './units.js';

const UNNAMED_STATION = 'STN';
// The code blocks by which crews mark a new station: its name is word 42 and its height word 43.
const STATION_CODE = /^(?:\?\.*)?(?:2|20|21|ST|STN|STATION)$/i;

const placeIn = (words, first) => ({
  e: gsiLength(words.get(first)),
  n: gsiLength(words.get(first + 1)),
  elev: gsiLength(words.get(first + 2)),
});

const createReader = (book) => {
  let stationWords = null;
  let statesResults = false;
  let bareShots = [];

  // An instrument that writes coordinates with its shots leaves them off the sights of a free
  // station, and writes those sights before the station that they fix.
  const beginStation = (station) => {
    if (statesResults) bareShots.forEach((shot) => Object.assign(shot, {fixesNextStation: true}));
    bareShots = [];
    book.station(station);
  };

  const readStation = (words, name, isShot) => {
    const key = [84, 85, 86].map((index) => words.get(index)).join();
    if (isShot && key === stationWords) return;
    beginStation({name: (!isShot && name) || UNNAMED_STATION, ...placeIn(words, 84)});
    stationWords = key;
  };

  const readCodeBlock = (words) => {
    if (!STATION_CODE.test(gsiText(words.get(41))) || !words.has(42)) return;
    const height = gsiText(words.get(43));
    const heightM = height?.includes('.') ? READ_LENGTH.metres(height) : gsiLength(words.get(43));
    beginStation({name: gsiText(words.get(42)), heightM});
  };

  const slopeIn = (words) => {
    const zenithDeg = gsiAngle(words.get(22));
    const slopeM = gsiLength(words.get(31));
    if (slopeM > 0 && zenithDeg != null) return {zenithDeg, slopeM};
    const betweenMarksM = gsiLength(words.get(33));
    const axisAbovePrismM = book.currentStand().heightM - book.targetHeightM;
    const riseM = betweenMarksM == null ? null : betweenMarksM - axisAbovePrismM;
    return asSlope({zenithDeg, slopeM, levelM: gsiLength(words.get(32)), riseM});
  };

  return (line) => {
    const words = gsiWords(line);
    const name = gsiText(words.get(11));
    if (name == null && words.has(41)) return readCodeBlock(words);

    const slope = slopeIn(words);
    const place = placeIn(words, 81);
    const hasPlace = place.n != null || place.e != null;
    const isStation = words.has(84) && slope.slopeM == null && !hasPlace;
    if (words.has(84)) readStation(words, name, !isStation);
    book.instrumentHeight(gsiLength(words.get(88)));
    book.targetHeightM = gsiLength(words.get(87)) ?? book.targetHeightM;

    const code = gsiText(words.get(71) ?? words.get(41))?.replace(/^(?:0|-+)$/, '') ?? '';
    const hzDeg = isStation ? null : gsiAngle(words.get(21));
    if (hzDeg == null) return book.point({name, code, ...place});

    const shot = book.shot({
      name,
      code,
      place,
      hzDeg,
      ...slope,
      constantM: gsiPrismConstant(words),
    });
    statesResults ||= hasPlace;
    if (hasPlace) bareShots = [];
    else bareShots.push(shot);
  };
};

export const gsi = {
  signs: [/^ *\*?(?:11|41)[\d. ]{4}[+-].{8}(?:.{8})? +\d\d[\d. ]{4}[+-]/m],
  setupRecord: /(?:^|\s)8[4-6][\d.]{4}[+-]|^\*?41/,
  createReader,
};
