import {readRaw} from '../../src/formats/raw/index.js';
import {decodeText} from '../../src/formats/text.js';
import {runToEnd} from '../../src/survey/slices.js';
import {overFlatEarth} from '../../src/survey/totalStation/reduction.js';
import {solveSetup} from '../../src/survey/totalStation/solveSetup.js';
import {shotPosition} from '../../src/survey/totalStation/station.js';

const PLANE = {locate: (place) => place, scaleAt: () => 1, earth: overFlatEarth};

const asSight = ({point, ...reading}) => ({...reading, target: point});

export const readers = {
  raw: (bytes) => {
    const {kind, points, setups, problems, notices} = runToEnd(readRaw(decodeText(bytes)));
    return {
      kind,
      points: points.map(({name, code, n, e, elev, lat, lon, h}) => ({
        name,
        code,
        n,
        e,
        elev,
        lat,
        lon,
        h,
      })),
      setups: setups.length,
      problems,
      notices,
    };
  },
};

export const solvers = {
  tsShot: ({backsight, shot, ...setup}) =>
    shotPosition(
      solveSetup({...setup, method: 'known', sights: [asSight(backsight)]}, PLANE),
      shot,
    ),

  tsResection: ({sights, ...setup}) =>
    solveSetup({...setup, method: 'resection', sights: sights.map(asSight)}, PLANE),
};
