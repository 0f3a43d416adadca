import {createDocumentsService} from './documentsService.js';
import {createExportService} from './exportService.js';
import {createImportService} from './importService.js';
import {createReferenceService} from './referenceService.js';
import {createWhereaboutsService} from './whereaboutsService.js';

export const exchangeServices = {
  documents: createDocumentsService,
  imports: createImportService,
  exports: createExportService,
  references: createReferenceService,
  whereabouts: createWhereaboutsService,
};
