import {createTotalStationService} from './totalStationService.js';

export const totalStationServices = {totalStation: createTotalStationService};
