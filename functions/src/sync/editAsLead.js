import {array, object, string} from 'yup';
import {Problem} from '../../../src/survey/problem.js';
import {MAX_WRITES} from '../../../src/survey/sync/batches.js';
import {COLLECTIONS} from '../../../src/survey/sync/collections.js';
import {follows} from '../../../src/survey/sync/envelope.js';
import {faultyField} from '../../../src/survey/sync/shape.js';
import {db, projectRef} from '../admin.js';
import {callable, idArgument, requireLead} from '../callable.js';
import {published} from './envelope.js';

const EDITABLE = [...COLLECTIONS].filter(([, {write}]) => write === 'owner').map(([name]) => name);

const revision = object({
  collection: string().required().oneOf(EDITABLE),
  record: object().required(),
}).noUnknown();

/**
 * Stores a lead's revisions of other people's records, all or none. Like the rules, it takes only
 * the revision that follows the stored one, so a call that is repeated or late changes nothing.
 */
export const editAsLead = callable(
  {args: {projectId: idArgument(), writes: array(revision).required().min(1).max(MAX_WRITES)}},
  ({projectId, writes}, caller) =>
    db().runTransaction(async (transaction) => {
      await requireLead(caller, projectId, transaction);
      if (writes.some(({collection, record}) => faultyField(collection, record))) {
        throw new Problem('cloud.badRequest');
      }
      const refs = writes.map(({collection, record}) =>
        projectRef(projectId).collection(collection).doc(record.id),
      );
      const stored = await transaction.getAll(...refs);
      writes.forEach(({record}, i) => {
        if (!stored[i].exists || !follows(record, stored[i].data(), caller.uid)) {
          throw new Problem('sync.refused');
        }
        transaction.set(refs[i], published(record));
      });
    }),
);
