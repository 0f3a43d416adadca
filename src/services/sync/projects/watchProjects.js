import {collection, onSnapshot, query, where} from 'firebase/firestore';
import {recordsRef} from '../cloud/remote.js';

const WITH_METADATA = {includeMetadataChanges: true};

// Firestore also answers from its cache for a moment whenever it reconnects.
const SILENT_AFTER_MS = 10_000;

/**
 * Keeps the device's projects, roles and members equal to the server's. `onAnswer(reached)` tells
 * when they are, or that the server is silent. Returns how to stop.
 */
export const watchProjects = ({uid, platform, projects}, {onAnswer, onError}) => {
  const {db} = platform.firebase;
  const watched = new Map();
  // A project that is created meanwhile may be missing from an answer without having been left.
  const expected = new Set(
    projects.state.getState().projects.flatMap(({id, pending}) => (pending ? [] : [id])),
  );
  let stopped = false;
  let silence = null;

  const saveOne = (id) => {
    if (!watched.has(id)) return projects.find(id) && projects.update(id, {removed: true});
    const {project, members} = watched.get(id);
    const me = members?.find(({userId}) => userId === uid);
    if (!me) return null;
    return projects.update(id, (known) => ({
      name: known?.renamed ? known.name : project.name,
      defaultCrsId: project.defaultCrsId,
      ownerId: project.ownerId,
      role: me.role,
      removed: !me.active,
      pending: false,
      members,
    }));
  };

  const save = () => {
    const isWhole = [...watched.values()].every(({members}) => members);
    Promise.all([...expected].map(saveOne)).then(
      () => isWhole && !stopped && onAnswer(true),
      onError,
    );
  };

  const watchMembers = (id) => {
    const handleMembers = ({docs, metadata}) => {
      if (metadata.fromCache) return;
      watched.get(id).members = docs.map((member) => member.data());
      save();
    };
    return onSnapshot(recordsRef(db, id, 'members'), WITH_METADATA, handleMembers, onError);
  };

  const handleProjects = ({docs, metadata}) => {
    if (metadata.fromCache) {
      silence ??= setTimeout(() => onAnswer(false), SILENT_AFTER_MS);
      return;
    }
    clearTimeout(silence);
    silence = null;
    for (const [id, {stop}] of watched) {
      if (docs.some((project) => project.id === id)) continue;
      stop();
      watched.delete(id);
    }
    for (const project of docs) {
      if (!watched.has(project.id)) watched.set(project.id, {stop: watchMembers(project.id)});
      watched.get(project.id).project = project.data();
      expected.add(project.id);
    }
    save();
  };

  const mine = query(collection(db, 'projects'), where('memberIds', 'array-contains', uid));
  const stopProjects = onSnapshot(mine, WITH_METADATA, handleProjects, onError);
  return () => {
    stopped = true;
    clearTimeout(silence);
    stopProjects();
    watched.forEach(({stop}) => stop());
  };
};
