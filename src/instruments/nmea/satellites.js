import {decodeGsa, decodeGsv} from './sentences.js';

// Systems go by their RINEX letters: GPS, SBAS, GLONASS, Galileo, BeiDou, QZSS and NavIC.
const BY_SYSTEM_ID = [null, 'G', 'R', 'E', 'C', 'J', 'I'];
const BY_TALKER = {GL: 'R', GA: 'E', GB: 'C', BD: 'C', GQ: 'J', QZ: 'J', GI: 'I'};
const ID_RANGES = [
  {system: 'G', first: 1, last: 32},
  {system: 'S', first: 33, last: 64, firstNumber: 20},
  {system: 'R', first: 65, last: 96},
  {system: 'S', first: 120, last: 158, firstNumber: 20},
  {system: 'J', first: 193, last: 202},
  {system: 'E', first: 301, last: 336},
  {system: 'C', first: 401, last: 463},
];

/** GPS shares its talker and system id with other systems, which only the id tells apart. */
const identify = ({talker, systemId}, id) => {
  const range = ID_RANGES.find(({first, last}) => id >= first && id <= last);
  const stated = BY_SYSTEM_ID[systemId] ?? BY_TALKER[talker];
  const system = stated && stated !== 'G' ? stated : (range?.system ?? '?');
  const number = range?.system === system ? id - range.first + (range.firstNumber ?? 1) : id;
  return {system, name: system + String(number).padStart(2, '0')};
};

export const countInUse = (gsaSentences) =>
  [...new Set(gsaSentences)].reduce((count, sentence) => count + decodeGsa(sentence).ids.length, 0);

const namesInUse = (gsaSentences) =>
  new Set(
    gsaSentences.map(decodeGsa).flatMap((gsa) => gsa.ids.map((id) => identify(gsa, id).name)),
  );

export const usesOnlyGps = (gsaSentences) => {
  const isGps = (gsa) => gsa.ids.every((id) => 'GS'.includes(identify(gsa, id).system));
  return gsaSentences.every((sentence) => isGps(decodeGsa(sentence)));
};

/**
 * The satellites above the horizon, from GSV sentences, oldest first, and a set of GSAs. One that
 * is listed for several signals appears once, with its strongest.
 */
export const skyFrom = (gsvSentences, gsaSentences) => {
  const used = namesInUse(gsaSentences);
  const sky = new Map();
  for (const gsv of gsvSentences.map(decodeGsv)) {
    for (const {id, elevationDeg, azimuthDeg, signalDbHz} of gsv.satellites) {
      if (elevationDeg === null || azimuthDeg === null || elevationDeg < 0) continue;
      const {system, name} = identify(gsv, id);
      sky.set(name, {
        name,
        system,
        elevationDeg,
        azimuthDeg,
        signalDbHz: Math.max(signalDbHz ?? 0, sky.get(name)?.signalDbHz ?? 0) || null,
        used: used.has(name),
      });
    }
  }
  return [...sky.values()];
};
