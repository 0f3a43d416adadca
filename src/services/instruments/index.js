import {createBackgroundService} from './backgroundService.js';
import {createCastersService} from './castersService.js';
import {createCorrectionsService} from './correctionsService.js';
import {createGnssService} from './gnssService.js';
import {createInstrumentsService} from './instrumentsService.js';
import {createReceiverService} from './receiverService.js';

export const instrumentServices = {
  instruments: createInstrumentsService,
  receiver: createReceiverService,
  gnss: createGnssService,
  casters: createCastersService,
  corrections: createCorrectionsService,
  background: createBackgroundService,
};
