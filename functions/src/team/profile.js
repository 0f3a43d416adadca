import {displayNameInput} from '../../../src/utils/teamInputs.js';
import {auth, db} from '../admin.js';
import {callable, denial} from '../callable.js';
import {invitesTo} from './invites.js';
import {requireAnotherLead} from './members.js';
import {deactivate, memberRef, projectsOf, readRostersOf} from './roster.js';
import {requireAccount, saveUser, userRef} from './users.js';

const RECENT_SIGN_IN_S = 5 * 60;

export const setDisplayName = callable(
  {args: {displayName: displayNameInput}},
  async ({displayName}, caller) => {
    const account = await requireAccount(caller);
    await auth().updateUser(account.uid, {displayName});
    await saveUser({...account, displayName});
    const {docs} = await projectsOf(account.uid).get();
    await Promise.all(docs.map(({id}) => memberRef(id, account.uid).update({displayName})));
  },
);

/** What the user measured stays with its projects, under their name. */
export const deleteAccount = callable({}, async (_, caller) => {
  const {uid, email, emailVerified} = await requireAccount(caller);
  const signedInRecently = Date.now() / 1000 - caller.token.auth_time < RECENT_SIGN_IN_S;
  if (!signedInRecently) throw denial('account.sessionLost');

  await db().runTransaction(async (transaction) => {
    const rosters = await readRostersOf(transaction, uid);
    rosters.filter(({others}) => others.length > 0).forEach(requireAnotherLead);
    // Invites to an address that was never verified may be meant for somebody else.
    const invites = emailVerified ? (await transaction.get(invitesTo(email))).docs : [];
    rosters.forEach((roster) => deactivate(transaction, roster));
    invites.forEach(({ref}) => transaction.delete(ref));
    transaction.delete(userRef(uid));
  });
  await auth().deleteUser(uid);
});
