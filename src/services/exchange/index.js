import {createDocumentsService} from './documentsService.js';

export const exchangeServices = {documents: createDocumentsService};
