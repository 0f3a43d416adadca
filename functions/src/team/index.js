export {listAccounts, setCertified} from './certification.js';
export {cancelInvite, claimInvites, inviteMember, listInvites} from './invites.js';
export {removeMember, setMemberRole} from './members.js';
export {deleteAccount, setDisplayName} from './profile.js';
export {createProject} from './projects.js';
