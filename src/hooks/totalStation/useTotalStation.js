import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {useServices} from '../../context/ServicesContext.jsx';

/** The named values of the total station's state. */
export const useTotalStation = (...keys) =>
  useStore(
    useServices().totalStation.state,
    useShallow((state) => Object.fromEntries(keys.map((key) => [key, state[key]]))),
  );
