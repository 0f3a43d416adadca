import {createStore} from 'zustand/vanilla';

export const createSyncService = ({projects}) => {
  projects.state.setState({loaded: true});
  return {
    state: createStore(() => ({unsent: 0, conflicts: 0, rejected: 0, tally: []})),
    follow: () => {},
    refresh: async () => {},
  };
};
