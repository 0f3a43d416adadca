import {createAmendmentService} from './amendmentService.js';
import {createFrameService} from './frameService.js';
import {createGeoidService} from './geoidService.js';
import {createJobService} from './jobService.js';
import {createRecalculationService} from './recalculationService.js';

export const frameServices = {
  geoids: createGeoidService,
  frames: createFrameService,
  jobs: createJobService,
  amendments: createAmendmentService,
  recalculation: createRecalculationService,
};
