import {readFileSync} from 'node:fs';
import {readGeoid} from '../../src/formats/geoid/index.js';
import {project, unproject} from '../../src/survey/crs/index.js';
import {gridBounds, gridValues, undulationAt} from '../../src/survey/geoid/grid.js';
import {applySimilarity, fitLocalization, fitObstacle} from '../../src/survey/localization/fit.js';
import {Problem} from '../../src/survey/problem.js';
import {runToEnd} from '../../src/survey/slices.js';

export const readers = {
  geoid: (bytes) => {
    const {grid, ...model} = runToEnd(readGeoid(bytes));
    const {nodes, ...layout} = grid;
    return {...model, ...layout, ...gridBounds(grid), ...gridValues(grid)};
  },
};

export const solvers = {
  project: ({crs, ...place}) => project(crs, place),
  unproject: ({crs, ...position}) => unproject(crs, position),
  geoid: ({file, ...place}) => ({
    undulation: undulationAt(runToEnd(readGeoid(readFileSync(file))).grid, place),
  }),
  localize: ({pairs, probe, holdScale}) => {
    const obstacle = fitObstacle(pairs);
    if (obstacle) throw new Problem(`localization.cannot.${obstacle}`);
    const {params, residuals, maxResidualM} = fitLocalization(pairs, {holdScale});
    return {...params, residuals, maxResidualM, ...applySimilarity(params, probe)};
  },
};
