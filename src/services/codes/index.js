import {createCodeService} from './codeService.js';
import {createLineworkService} from './lineworkService.js';

export const codeServices = {codes: createCodeService, linework: createLineworkService};
