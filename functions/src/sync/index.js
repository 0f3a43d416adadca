import {callable} from '../callable.js';

export {editAsLead} from './editAsLead.js';

/** Devices correct their edits' times, and place their pull cursors, by this clock. */
export const serverTime = callable({}, () => ({serverTime: Date.now()}));
