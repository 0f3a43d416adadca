import {FieldValue} from 'firebase-admin/firestore';
import {boolean, string} from 'yup';
import {Problem} from '../../../src/survey/problem.js';
import {auth, db, projectRef} from '../admin.js';
import {callable, idArgument} from '../callable.js';
import {acceptInvites} from './invites.js';
import {admit, deactivate, readRostersOf} from './roster.js';
import {describeAccount, findAccount, mergeClaims, requireAdmin} from './users.js';

const ACCOUNTS_PER_PAGE = 1000;

// Nobody is left to invite a project's only member back, so the project is held for them.
const returnHeldProjects = (account) =>
  db().runTransaction(async (transaction) => {
    const held = db().collection('projects').where('heldFor', '==', account.uid);
    for (const {id, ref} of (await transaction.get(held)).docs) {
      admit(transaction, id, account, 'lead');
      transaction.update(ref, {heldFor: FieldValue.delete()});
    }
  });

export const certify = async (uid, otherClaims = {}) => {
  const account = await mergeClaims(uid, {...otherClaims, certified: true});
  await returnHeldProjects(account);
  await acceptInvites(account);
};

// The user's token says `certified` for up to an hour more, so the memberships end too.
const withdrawCertification = async (uid) => {
  await mergeClaims(uid, {certified: false});
  await db().runTransaction(async (transaction) => {
    for (const roster of await readRostersOf(transaction, uid)) {
      deactivate(transaction, roster);
      if (roster.others.length === 0) {
        transaction.update(projectRef(roster.projectId), {heldFor: uid});
      }
    }
  });
};

export const setCertified = callable(
  {args: {userId: idArgument(), certified: boolean().required()}},
  async ({userId, certified}, caller) => {
    await requireAdmin(caller);
    if (!(await findAccount({uid: userId}))) throw new Problem('admin.noSuchAccount');
    await (certified ? certify(userId) : withdrawCertification(userId));
  },
);

export const listAccounts = callable(
  {args: {pageToken: string().min(1).max(1024).nullable()}},
  async ({pageToken}, caller) => {
    await requireAdmin(caller);
    const page = await auth().listUsers(ACCOUNTS_PER_PAGE, pageToken ?? undefined);
    return {accounts: page.users.map(describeAccount), pageToken: page.pageToken ?? null};
  },
);
