import {useStore} from 'zustand';
import {useServices} from '../context/ServicesContext.jsx';

const whole = (position) => position;

/** The pole tip in the job's frame, or null. It changes at up to 20 Hz, so call it in a leaf. */
export const useLivePosition = (select = whole) =>
  useStore(useServices().live.state, ({position}) => select(position));
