import {readFace} from '../../instruments/totalStation/protocols.js';
import {storedMetres} from '../../survey/decimal.js';
import {Problem} from '../../survey/problem.js';
import {verifyFaces} from '../../survey/totalStation/checks.js';
import {inOtherFace} from '../../survey/totalStation/guidance.js';
import {constantFromMillimetres, faceOf} from '../../survey/totalStation/reduction.js';

const distinct = (faces) => [
  ...new Map(faces.map((face) => [Object.values(faceOf(face)).join(), face])).values(),
];

/** Turns a driver's replies, or the user's typing, into whole readings. */
export const createReadings = ({link, prefs, state, prompts}) => {
  const confirmedUnits = new Map();

  const formOf = (reply, anglesOnly) =>
    [link.state.getState().device?.id, reply.unconfirmed, anglesOnly].join();

  /** The way to read a reply, if it has only one or the user has already picked. */
  const settledFace = (reply, anglesOnly) => {
    if (!reply.unconfirmed) return reply.faces[0];
    const units =
      confirmedUnits.get(formOf(reply, false)) ?? confirmedUnits.get(formOf(reply, anglesOnly));
    return reply.faces.find((face) => face.units === units);
  };

  const confirmFace = async (reply, anglesOnly) => {
    const face = await prompts.ask('confirm', {faces: distinct(reply.faces)});
    if (!face) throw new Problem('tsFault.displayDiffers');
    confirmedUnits.set(formOf(reply, anglesOnly), face.units);
    return face;
  };

  const point = async (driver, {anglesOnly, isSecond = false}) => {
    if (!driver) return {face: await prompts.ask('keyed', {anglesOnly, isSecond}), raw: ''};
    const reply = await readFace(driver, {anglesOnly});
    const face = settledFace(reply, anglesOnly) ?? (await confirmFace(reply, anglesOnly));
    return {...reply, face: faceOf(face)};
  };

  const turnOver = async (driver, face, anglesOnly) => {
    const {can, reflectorless} = state.getState();
    if (can.turn) await driver.turnTo(inOtherFace(face));
    if (can.search && !reflectorless && !anglesOnly) await driver.aim();
    else if (driver) await prompts.ask('turnOver');
  };

  /** A change on the instrument's own keys would leave the wrong height and constant in use. */
  const verifyTarget = async (driver) => {
    const {can, reflectorless: expected} = state.getState();
    const reflectorless = can.targetType ? await driver.isReflectorless?.() : null;
    if (reflectorless == null || reflectorless === expected) return;
    state.setState({reflectorless});
    throw new Problem('tsFault.targetChanged');
  };

  /** The prism in use and what the instrument has already added. They cancel unless they differ. */
  const constantsOf = (reportedM) => {
    const appliedConstantM = reportedM ?? constantFromMillimetres(prefs.get('tsAppliedMm'));
    const chosenM = state.getState().reflectorless
      ? null
      : constantFromMillimetres(prefs.get('tsPrismMm'));
    if (chosenM != null && appliedConstantM == null) throw new Problem('tsFault.constantUnknown');
    return {prismConstantM: chosenM ?? appliedConstantM, appliedConstantM};
  };

  return {
    /** `{reading, raw, angles}`, where `angles` is where the telescope was left. */
    take: async (driver, {targetHeightM, anglesOnly = false}) => {
      if (!anglesOnly) await verifyTarget(driver);
      const first = await point(driver, {anglesOnly});
      const reading = {
        ...first.face,
        targetHeightM: storedMetres(targetHeightM),
        ...(anglesOnly ? {} : constantsOf(first.appliedConstantM)),
      };
      if (!prefs.get('tsBothFaces')) return {reading, raw: first.raw, angles: first.face};
      await turnOver(driver, first.face, anglesOnly);
      const second = await point(driver, {anglesOnly, isSecond: true});
      const both = {...reading, otherFace: second.face};
      verifyFaces(both);
      return {reading: both, raw: first.raw + second.raw, angles: second.face};
    },

    /** The telescope's angles with no question asked, or null if they would need one. */
    glance: async (driver) => settledFace(await readFace(driver, {anglesOnly: true}), true) ?? null,
  };
};
