// A project's members are kept twice: as `members` documents, which the rules read, and as the
// project's `memberIds`, which the Projects list queries. These helpers change both together.
import {FieldValue} from 'firebase-admin/firestore';
import {db, projectRef} from '../admin.js';

const membersRef = (projectId) => projectRef(projectId).collection('members');

export const memberRef = (projectId, uid) => membersRef(projectId).doc(uid);

export const projectsOf = (uid) =>
  db().collection('projects').where('memberIds', 'array-contains', uid);

const isLead = ({role}) => role === 'lead';

/** The project as it stands for one user: their `membership`, and the `others`, oldest first. */
export const readRoster = async (transaction, projectId, uid) => {
  const project = await transaction.get(projectRef(projectId));
  const {docs} = await transaction.get(membersRef(projectId).where('active', '==', true));
  const members = docs
    .sort((a, b) => a.createTime.toMillis() - b.createTime.toMillis())
    .map((member) => member.data());
  const membership = members.find(({userId}) => userId === uid);
  const others = members.filter((member) => member !== membership);
  const isLastLead = Boolean(membership) && isLead(membership) && !others.some(isLead);
  return {projectId, project: project.data(), membership, others, isLastLead};
};

export const membershipOf = ({uid, email, displayName}, role) => ({
  userId: uid,
  role,
  active: true,
  email,
  displayName,
});

export const admit = (transaction, projectId, account, role) => {
  transaction.set(memberRef(projectId, account.uid), membershipOf(account, role));
  transaction.update(projectRef(projectId), {memberIds: FieldValue.arrayUnion(account.uid)});
};

/** Leaves a project that has other members with a lead and an owner other than this user. */
export const handOver = (transaction, {projectId, project, membership, others}) => {
  if (others.length === 0) return;
  const heir = others.find(isLead) ?? others[0];
  if (!isLead(heir)) transaction.update(memberRef(projectId, heir.userId), {role: 'lead'});
  if (project.ownerId === membership.userId) {
    transaction.update(projectRef(projectId), {ownerId: heir.userId});
  }
};

/** The document stays, so that the member's points keep their surveyor's name. */
export const deactivate = (transaction, roster) => {
  const {projectId, membership} = roster;
  handOver(transaction, roster);
  transaction.update(memberRef(projectId, membership.userId), {active: false, email: null});
  transaction.update(projectRef(projectId), {memberIds: FieldValue.arrayRemove(membership.userId)});
};

/** Every roster that the user is on. */
export const readRostersOf = async (transaction, uid) => {
  const {docs} = await transaction.get(projectsOf(uid));
  return Promise.all(docs.map(({id}) => readRoster(transaction, id, uid)));
};
