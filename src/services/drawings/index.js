import {createDrawingService} from './drawingService.js';
import {createPlanService} from './planService.js';

export const drawingServices = {drawings: createDrawingService, plan: createPlanService};
