import {createDocumentsService} from './documentsService.js';
import {createDrawingService} from './drawingService.js';
import {createExportService} from './exportService.js';
import {createImportService} from './importService.js';
import {createReferenceService} from './referenceService.js';
import {createWhereaboutsService} from './whereaboutsService.js';

export const exchangeServices = {
  documents: createDocumentsService,
  imports: createImportService,
  exports: createExportService,
  drawings: createDrawingService,
  references: createReferenceService,
  whereabouts: createWhereaboutsService,
};
