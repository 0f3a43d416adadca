import {deleteAccount} from './deleteAccount.js';

const mayJoin = ({user, unreachable, sessionLost}) =>
  Boolean(user?.certified && user.emailVerified) && !unreachable && !sessionLost;

/** Memberships, invites and the profile. The server writes them, and `projects` hears of it. */
export const createTeamService = (services) => {
  const {account, cloud, uid} = services;

  const removeMember = (member) => cloud.call('removeMember', member);

  /** Unsent work goes first, since the server would refuse it afterwards. */
  const leave = async (projectId, {signal} = {}) => {
    await services.sync.whenSent(projectId, {signal});
    await removeMember({projectId, userId: uid});
  };

  const claimInvites = async () => {
    if (mayJoin(account.state.getState())) await cloud.call('claimInvites');
  };

  /** Asks the server what changed for this account: certification, invites and projects. */
  const refresh = async () => {
    await account.refresh();
    await claimInvites();
    if (account.state.getState().user?.certified) await services.projects.refresh();
  };

  const rename = async (displayName) => {
    await cloud.call('setDisplayName', {displayName});
    await account.refresh();
  };

  // The server ended these memberships, and an uncertified account cannot ask it about them.
  const lockProjects = () => {
    const joined = services.projects.state.getState().projects.filter(({pending}) => !pending);
    return Promise.all(joined.map(({id}) => services.projects.update(id, {removed: true})));
  };

  // Either step, if it fails, is made good by the next start.
  const followAccount = (now, before = {}) =>
    Promise.allSettled([
      now.user?.certified === false && lockProjects(),
      !mayJoin(before) && claimInvites(),
    ]);
  followAccount(account.state.getState());

  return {
    refresh,
    rename,
    deleteAccount: (password) => deleteAccount(services, password),
    invite: (invite) => cloud.call('inviteMember', invite),
    listInvites: (projectId) => cloud.call('listInvites', {projectId}),
    cancelInvite: (invite) => cloud.call('cancelInvite', invite),
    setRole: (change) => cloud.call('setMemberRole', change),
    removeMember,
    leave,
    dispose: account.state.subscribe(followAccount),
  };
};
