import {createHash} from 'node:crypto';
import {Problem} from '../../../src/survey/problem.js';
import {emailInput, MAX_TEAM_SIZE, roleInput} from '../../../src/utils/teamInputs.js';
import {db, projectRef} from '../admin.js';
import {callable, idArgument, requireLead} from '../callable.js';
import {admit, memberRef} from './roster.js';
import {findAccount, requireAccount} from './users.js';

const invites = () => db().collection('invites');

const invitesOf = (projectId) => invites().where('projectId', '==', projectId);

export const invitesTo = (email) => invites().where('email', '==', email);

// An address may hold a slash, which a document id may not.
const inviteRef = (projectId, email) =>
  invites().doc(createHash('sha256').update(`${projectId} ${email}`).digest('hex'));

const mayJoin = (account) => Boolean(account?.certified && account.emailVerified);

/** Turns the invites to a verified, certified address into memberships, and counts them. */
export const acceptInvites = async (account) => {
  if (!mayJoin(account)) return 0;
  return db().runTransaction(async (transaction) => {
    const {docs} = await transaction.get(invitesTo(account.email));
    const memberships = await Promise.all(
      docs.map((invite) => transaction.get(memberRef(invite.get('projectId'), account.uid))),
    );
    const fresh = docs.filter((_, i) => !memberships[i].get('active')).map((doc) => doc.data());
    fresh.forEach(({projectId, role}) => admit(transaction, projectId, account, role));
    docs.forEach(({ref}) => transaction.delete(ref));
    return fresh.length;
  });
};

/**
 * The answer is the same whether or not the address has an account. It is safe to repeat, as
 * Firestore does by itself when the answer to a commit is lost.
 */
export const inviteMember = callable(
  {args: {projectId: idArgument(), email: emailInput, role: roleInput}},
  async ({projectId, role, email: typedEmail}, caller) => {
    const email = typedEmail.toLowerCase();
    await db().runTransaction(async (transaction) => {
      await requireLead(caller, projectId, transaction);
      const invitee = await findAccount({email});
      const {memberIds} = (await transaction.get(projectRef(projectId))).data();
      if (memberIds.includes(invitee?.uid)) {
        const membership = await transaction.get(memberRef(projectId, invitee.uid));
        if (membership.get('role') === role) return;
        throw new Problem('members.alreadyMember', {email});
      }

      const {docs} = await transaction.get(invitesOf(projectId));
      const otherInvites = docs.filter((invite) => invite.get('email') !== email);
      if (memberIds.length + otherInvites.length >= MAX_TEAM_SIZE) {
        throw new Problem('members.teamFull', {max: MAX_TEAM_SIZE});
      }

      const ref = inviteRef(projectId, email);
      if (mayJoin(invitee)) {
        admit(transaction, projectId, invitee, role);
        transaction.delete(ref);
      } else {
        transaction.set(ref, {
          projectId,
          email,
          role,
          invitedBy: caller.uid,
          createdAt: Date.now(),
        });
      }
    });
    return {email};
  },
);

export const listInvites = callable(
  {args: {projectId: idArgument()}},
  async ({projectId}, caller) => {
    await requireLead(caller, projectId);
    const {docs} = await invitesOf(projectId).select('email', 'role', 'createdAt').get();
    return docs.map((invite) => invite.data()).sort((a, b) => a.createdAt - b.createdAt);
  },
);

export const cancelInvite = callable(
  {args: {projectId: idArgument(), email: emailInput}},
  async ({projectId, email}, caller) => {
    await requireLead(caller, projectId);
    await inviteRef(projectId, email.toLowerCase()).delete();
  },
);

export const claimInvites = callable({}, async (_, caller) => ({
  joined: await acceptInvites(await requireAccount(caller)),
}));
