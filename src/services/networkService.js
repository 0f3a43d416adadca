import {createStore} from 'zustand/vanilla';

export const createNetworkService = ({platform}) => {
  const state = createStore(() => ({online: true}));
  return {state, dispose: platform.watchNetwork((online) => state.setState({online}))};
};
