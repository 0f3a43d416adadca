import {createFrameService} from './frameService.js';
import {createGeoidService} from './geoidService.js';
import {createJobService} from './jobService.js';

export const frameServices = {
  geoids: createGeoidService,
  frames: createFrameService,
  jobs: createJobService,
};
