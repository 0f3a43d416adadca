import {createPlanService} from './planService.js';

export const planServices = {plan: createPlanService};
