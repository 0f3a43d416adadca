import {Problem} from '../../survey/problem.js';
import {createGeoComDriver} from './geocom.js';
import {createGsiOnlineDriver} from './gsiOnline.js';
import {createSokkiaDriver} from './sokkia.js';
import {createTopconDriver} from './topcon.js';

// A driver is made from a conversation and has `measure()`, `readAngles()` and `setCircle(hzDeg)`.
// The first two give `{raw, faces, appliedConstantM, unconfirmed}`. `faces` lists the ways that the
// reply can be read, as `{hzDeg, zenithDeg, slopeM, units}`. Where `unconfirmed` names the reply's
// form, the user must pick the one that the instrument's display shows.
//
// What else it can do is in `can`, or is found by its `discover()`: `targetType` (setReflectorless,
// and isReflectorless where it can tell), `turn` (turnTo), `search` (search, aim), `lock` (setLock),
// and `follow` where angles can be polled quietly.

export const KEYED = 'keyed';

export const PROTOCOLS = {
  geocom: {create: createGeoComDriver, can: {setCircle: true, follow: true}},
  gsi: {create: createGsiOnlineDriver, can: {setCircle: true, follow: true}},
  sokkia: {create: createSokkiaDriver, can: {setCircle: true, follow: true}},
  sokkiaMotorised: {
    create: createSokkiaDriver,
    can: {setCircle: true, follow: true, targetType: true, turn: true},
  },
  topcon: {create: createTopconDriver, can: {setCircle: true}},
  [KEYED]: {can: {}},
};

const MAX_SLOPE_M = 20_000;

const isWhole = ({hzDeg, zenithDeg, slopeM}) =>
  hzDeg != null && zenithDeg != null && !(slopeM > MAX_SLOPE_M);

/** One pointing, by any driver. A reply that lacks what was asked for is refused. */
export const readFace = async (driver, {anglesOnly = false} = {}) => {
  const reply = await (anglesOnly ? driver.readAngles() : driver.measure()).catch((error) => {
    throw error.key?.startsWith('rawFile.') ? new Problem('tsFault.garbled') : error;
  });
  const faces = reply.faces.filter(isWhole);
  if (faces.length === 0) throw new Problem('tsFault.garbled');
  if (anglesOnly) return {...reply, faces: faces.map((face) => ({...face, slopeM: null}))};
  if (!(faces[0].slopeM > 0)) throw new Problem('tsFault.noDistance');
  return {...reply, faces};
};
