import {createClockService} from './clockService.js';
import {createSharedFilesService} from './files/sharedFilesService.js';
import {createProjectsService} from './projects/projectsService.js';
import {createLedger} from './store/ledger.js';
import {createStoreService} from './store/storeService.js';
import {createSyncService} from './syncService.js';

export const syncServices = {
  ledger: createLedger,
  clock: createClockService,
  projects: createProjectsService,
  store: createStoreService,
  sharedFiles: createSharedFilesService,
  sync: createSyncService,
};
