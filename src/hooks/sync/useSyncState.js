import {useStore} from 'zustand';
import {useServices} from '../../context/ServicesContext.jsx';

export const useSyncState = (selector) => useStore(useServices().sync.state, selector);
