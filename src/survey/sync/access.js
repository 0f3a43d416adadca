const EVERYTHING = {role: 'lead', canAdd: true, isLead: true, canEdit: () => true};

/** What `uid` may do in a project, given what the device knows of it. Local work has no limits. */
export const accessTo = (projectId, project, uid) => {
  if (projectId == null) return EVERYTHING;
  const role = project && !project.removed ? project.role : null;
  return {
    role,
    canAdd: role !== null,
    isLead: role === 'lead',
    canEdit: (record) => role === 'lead' || (role !== null && record?.createdBy === uid),
  };
};
