import {useMemo} from 'react';
import {useServices} from '../context/ServicesContext.jsx';
import {accessTo} from '../survey/sync/access.js';
import {useProject} from './useProjects.js';

/** `{role, canAdd, isLead, canEdit(record)}`. With no project, everything is allowed. */
export const useAccess = (projectId) => {
  const {uid} = useServices();
  const project = useProject(projectId);
  return useMemo(() => accessTo(projectId, project, uid), [projectId, project, uid]);
};
