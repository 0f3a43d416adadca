import {doc, updateDoc} from 'firebase/firestore';
import {refusalOf} from '../cloud/remote.js';

const create = async ({cloud, projects}, {id, name, defaultCrsId}) => {
  const refusal = await cloud.call('createProject', {projectId: id, name, defaultCrsId}).then(
    () => null,
    (error) => refusalOf(error) ?? Promise.reject(error),
  );
  await projects.update(id, refusal ? {refusal} : {pending: false});
};

const rename = async ({platform, projects}, {id, name}) => {
  const refused = await updateDoc(doc(platform.firebase.db, 'projects', id), {name}).then(
    () => null,
    (error) => refusalOf(error) ?? Promise.reject(error),
  );
  await projects.update(id, (project) => ({renamed: project.name !== name}));
  // The project has passed to another owner, whose name for it stands.
  if (refused) await projects.refresh();
};

/** Sends the creation or the new name of a project. Resolves to whether either was waiting. */
export const pushProject = async (services, projectId) => {
  const project = services.projects.find(projectId);
  if (project.pending) await create(services, project);
  else if (project.renamed) await rename(services, project);
  return project.pending || project.renamed;
};
