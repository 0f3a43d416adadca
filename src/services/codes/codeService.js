import {createStore} from 'zustand/vanilla';
import {codeListId, codesOf, createCodeLookup} from '../../survey/codes/codeList.js';
import {stopAll} from '../subscriptions.js';

const stateFor = (codes) => ({codes, featureOf: createCodeLookup(codes)});

/** Code lists. `state` holds that of the open job's project. */
export const createCodeService = ({store, session}) => {
  const state = createStore(() => stateFor(codesOf(null)));
  let stops = [];

  const follow = (projectId) => {
    const view = store.view('codeLists', projectId);
    const update = () => {
      const codes = codesOf(view.records.get(codeListId(projectId)));
      if (codes !== state.getState().codes) state.setState(stateFor(codes));
    };
    stopAll(stops);
    stops = [view.subscribe(update), view.release];
    update();
  };

  const unsubscribe = session.state.subscribe(({job}, before) => {
    if (job && job.projectId !== before.job?.projectId) follow(job.projectId);
  });

  const save = async (projectId, codes) => {
    const id = codeListId(projectId);
    const change = (await store.get('codeLists', id))
      ? {id, patch: {codes, deleted: false}}
      : {create: {id, projectId, codes}};
    await store.commit([{collection: 'codeLists', ...change}]);
  };

  return {
    state,
    save,
    load: async (projectId) => codesOf(await store.get('codeLists', codeListId(projectId))),
    dispose: () => stopAll([unsubscribe, ...stops]),
  };
};
