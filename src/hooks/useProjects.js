import {useStore} from 'zustand';
import {useServices} from '../context/ServicesContext.jsx';

/** `{projects, loaded}`, sorted by name. */
export const useProjects = () => useStore(useServices().projects.state);

/** The project, or null if this device does not know it. */
export const useProject = (id) =>
  useStore(
    useServices().projects.state,
    ({projects}) => projects.find((project) => project.id === id) ?? null,
  );
