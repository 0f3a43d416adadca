import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {useServices} from '../context/ServicesContext.jsx';

/** The open job, its resolved frame, and the deriver that places observations in it. */
export const useJob = () => {
  const open = useStore(
    useServices().session.state,
    useShallow(({job, frame, deriver, error}) => ({job, frame, deriver, error})),
  );
  if (open.error) throw open.error;
  return open;
};

/** The open job's derived points, newest first. They arrive in pages until `loaded`. */
export const useJobPoints = () => {
  const {session} = useServices();
  return useStore(
    session.state,
    useShallow(({loaded}) => ({points: session.list(), loaded})),
  );
};

/** One derived point of the open job, or undefined. */
export const useJobPoint = (pointId) => {
  const {session} = useServices();
  return useStore(session.state, () => session.points.get(pointId));
};
