import {useStore} from 'zustand';
import {useServices} from '../context/ServicesContext.jsx';

export const useOnline = () => useStore(useServices().network.state, ({online}) => online);
