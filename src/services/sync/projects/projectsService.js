import {v4 as uuid} from 'uuid';
import {createStore} from 'zustand/vanilla';
import {Problem} from '../../../survey/problem.js';
import {accessTo} from '../../../survey/sync/access.js';
import {isSame} from '../../../survey/sync/envelope.js';
import {PROJECTS_KEY} from '../store/keys.js';

const SYNC_TIME_STEP_MS = 30_000;
const BLANK = {members: [], removed: false, pending: false, lastSyncedAt: null};

/**
 * The user's projects, as last heard of. `pending` ones are not on the server yet, `removed` ones
 * are read-only, and `refusal` is why the server would not create one.
 */
export const createProjectsService = async (services) => {
  const {uid, ledger, clock, account} = services;
  const saved = await ledger.get(PROJECTS_KEY);
  const state = createStore(() => ({projects: saved ?? [], loaded: saved !== null}));

  const find = (id) => state.getState().projects.find((project) => project.id === id);

  /** Saves `change`, or `change(project)`, into a project, and adds the project if it is new. */
  const update = (id, change) =>
    ledger.transact((tx) => {
      const before = find(id);
      const values = typeof change === 'function' ? change(before) : change;
      const after = {...BLANK, ...before, ...values, id};
      if (isSame(before, after)) return;
      const others = state.getState().projects.filter((project) => project !== before);
      const projects = [...others, after].sort((a, b) => a.name.localeCompare(b.name));
      tx.set(PROJECTS_KEY, projects);
      tx.onStored(() => state.setState({projects}));
    });

  /** Resolves to the new project at once, online or not. */
  const create = async ({name, defaultCrsId}) => {
    const {certified, email, displayName} = account.state.getState().user;
    if (!certified) throw new Problem('cloud.notCertified');
    const id = uuid();
    const members = [{userId: uid, role: 'lead', active: true, email, displayName}];
    await update(id, {name, defaultCrsId, ownerId: uid, role: 'lead', members, pending: true});
    return find(id);
  };

  const rename = async (id, name) => {
    const {ownerId, removed} = find(id);
    if (removed) throw new Problem('store.readOnly');
    if (ownerId !== uid) throw new Problem('store.notProjectOwner');
    await update(id, {name, renamed: true});
  };

  const markSynced = async (id) => {
    const {pending, lastSyncedAt} = find(id);
    const now = clock.now();
    if (!pending && Math.abs(now - lastSyncedAt) > SYNC_TIME_STEP_MS) {
      await update(id, {lastSyncedAt: now});
    }
  };

  return {
    state,
    markSynced,
    find,
    update,
    create,
    rename,
    accessTo: (id) => accessTo(id, find(id), uid),
    open: (id) => services.sync.follow(id),
    refresh: () => services.sync.refresh(),
  };
};
