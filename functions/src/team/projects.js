import {crsIdInput, projectNameInput} from '../../../src/utils/teamInputs.js';
import {db, projectRef} from '../admin.js';
import {callable, denial, idArgument} from '../callable.js';
import {memberRef, membershipOf} from './roster.js';
import {requireCertifiedAccount} from './users.js';

/** The device picks the id, so a call whose answer was lost can be repeated. */
export const createProject = callable(
  {args: {projectId: idArgument(), name: projectNameInput, defaultCrsId: crsIdInput}},
  async ({projectId, name, defaultCrsId}, caller) => {
    const account = await requireCertifiedAccount(caller);
    const {uid} = account;
    await db().runTransaction(async (transaction) => {
      const existing = await transaction.get(projectRef(projectId));
      if (existing.get('createdBy') === uid) return;
      if (existing.exists) throw denial('cloud.notMember');
      transaction.create(projectRef(projectId), {
        name,
        defaultCrsId,
        ownerId: uid,
        createdBy: uid,
        memberIds: [uid],
        createdAt: Date.now(),
      });
      transaction.create(memberRef(projectId, uid), membershipOf(account, 'lead'));
    });
    return {projectId};
  },
);
