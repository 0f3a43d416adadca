import {useTranslation} from 'react-i18next';
import {useServices} from '../context/ServicesContext.jsx';
import {useProject} from './useProjects.js';

const NOBODY = [];

/** `[{userId, role, active, email, displayName}]`, former members included. Works offline. */
export const useMembers = (projectId) => useProject(projectId)?.members ?? NOBODY;

/** A function from a user's id to what to call them: "You", their name, or "A teammate". */
export const useMemberName = (projectId) => {
  const {t} = useTranslation();
  const {uid} = useServices();
  const members = useMembers(projectId);
  return (userId) => {
    if (userId === uid) return t('sync.you');
    const member = members.find((other) => other.userId === userId);
    return member?.displayName || member?.email || t('sync.teammate');
  };
};
