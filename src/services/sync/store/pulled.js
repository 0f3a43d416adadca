import {batches} from '../../../survey/sync/batches.js';
import {withServerCopy} from '../../../survey/sync/edits.js';
import {rowKey} from './keys.js';

// A shot can be stored between any two slices.
const SLICE = {count: 200};

/** Stores the server's copies of records, where they are news. */
export const storePulled = async (ledger, collection, records) => {
  for (const slice of batches(records, SLICE)) {
    await ledger.transact(async (tx) => {
      const keys = slice.map(({id}) => rowKey(collection, id));
      await tx.load(keys);
      const rows = slice.map((record, i) => withServerCopy(collection, tx.get(keys[i]), record));
      await tx.putRows(rows.filter(Boolean));
    });
  }
};
