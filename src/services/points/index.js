import {createPointService} from './pointService.js';
import {createSessionService} from './sessionService.js';

export const pointServices = {session: createSessionService, points: createPointService};
