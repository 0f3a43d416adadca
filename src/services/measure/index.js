import {createCheckService} from './checkService.js';
import {createLiveService} from './liveService.js';
import {createMeasureService} from './measureService.js';

export const measureServices = {
  live: createLiveService,
  measure: createMeasureService,
  checks: createCheckService,
};
