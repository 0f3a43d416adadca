import {sighting} from './sighting.js';

const turn = (degrees) => ((degrees % 360) + 360) % 360;

/**
 * One total station, which every protocol speaks for. Its operator aims at the prism on the world's
 * pole before each distance, and keeps it in view unless a motor has turned the telescope away.
 */
export const createInstrument = (world) => {
  const settings = {
    mark: world.tip(),
    heightM: 1.5,
    circleZeroDeg: 37.25,
    faceRight: false,
    // 'none', 'silent', 'checksum', 'notLevel', 'noDistance' or 'anglesOnly'.
    fault: 'none',
    // What the prism on the pole needs, and what the instrument is set to add.
    prismMm: 0,
    appliedMm: 0,
    collimationSeconds: 0,
    gon: false,
    motorised: true,
    reflectorless: false,
    locked: false,
  };
  let turnedTo = null;

  const seePrism = () => {
    const {mark, heightM, faceRight, circleZeroDeg} = settings;
    const tip = world.tip();
    const {azimuthDeg, zenithDeg, distanceM} = sighting(
      {...mark, h: mark.h + heightM},
      {...tip, h: tip.h + world.poleHeightM()},
    );
    const errorDeg = settings.collimationSeconds / 3600;
    const constantM = settings.reflectorless ? 0 : (settings.appliedMm - settings.prismMm) / 1000;
    return {
      hzDeg: turn(azimuthDeg - circleZeroDeg + (faceRight ? 180 - errorDeg : errorDeg)),
      zenithDeg: turn((faceRight ? 360 - zenithDeg : zenithDeg) + errorDeg),
      slopeM: distanceM + constantM,
    };
  };

  const angles = () => ({...(turnedTo ?? seePrism()), slopeM: 0});

  const aim = () => {
    turnedTo = null;
  };

  return {
    settings,
    angles,
    display: () => turnedTo ?? seePrism(),
    aim,
    measure: () => {
      aim();
      return seePrism();
    },
    setCircle: (hzDeg) => {
      aim();
      settings.circleZeroDeg += angles().hzDeg - hzDeg;
    },
    turnTo: (hzDeg, zenithDeg) => {
      turnedTo = {hzDeg, zenithDeg};
      settings.faceRight = zenithDeg > 180;
    },
  };
};
