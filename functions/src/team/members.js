import {Problem} from '../../../src/survey/problem.js';
import {roleInput} from '../../../src/utils/teamInputs.js';
import {db} from '../admin.js';
import {callable, idArgument, requireLead, requireMember} from '../callable.js';
import {deactivate, handOver, memberRef, readRoster} from './roster.js';

const MEMBER_ARGS = {projectId: idArgument(), userId: idArgument()};

export const requireAnotherLead = ({isLastLead, project}) => {
  if (isLastLead) throw new Problem('members.lastLead', {project: project.name});
};

export const setMemberRole = callable(
  {args: {...MEMBER_ARGS, role: roleInput}},
  ({projectId, userId, role}, caller) =>
    db().runTransaction(async (transaction) => {
      await requireLead(caller, projectId, transaction);
      const roster = await readRoster(transaction, projectId, userId);
      if (!roster.membership) throw new Problem('members.gone');
      if (role !== 'lead') {
        requireAnotherLead(roster);
        handOver(transaction, roster);
      }
      transaction.update(memberRef(projectId, userId), {role});
    }),
);

/** A lead removes anyone, and anyone removes themselves. */
export const removeMember = callable({args: MEMBER_ARGS}, ({projectId, userId}, caller) =>
  db().runTransaction(async (transaction) => {
    const requireCaller = userId === caller.uid ? requireMember : requireLead;
    await requireCaller(caller, projectId, transaction);
    const roster = await readRoster(transaction, projectId, userId);
    if (!roster.membership) return;
    requireAnotherLead(roster);
    deactivate(transaction, roster);
  }),
);
