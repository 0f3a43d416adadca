import {createDocumentsService} from './documentsService.js';
import {createReferenceService} from './referenceService.js';
import {createWhereaboutsService} from './whereaboutsService.js';

export const exchangeServices = {
  documents: createDocumentsService,
  references: createReferenceService,
  whereabouts: createWhereaboutsService,
};
