import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {useServices} from '../../context/ServicesContext.jsx';
import {usePolled} from '../usePolled.js';

const SKY_REFRESH_MS = 1000;

const whole = (state) => state;

/** `gnss` or `ts`. */
export const useActiveInstrument = () =>
  useStore(useServices().instruments.state, ({active}) => active);

/** `{status, device}` of the `gnss` or `ts` link. */
export const useLinkState = (kind) => useStore(useServices().instruments[kind].state);

/** `select(epoch)`, where the epoch is null in silence. Select little: epochs come at 20 Hz. */
export const useEpoch = (select) =>
  useStore(
    useServices().gnss.state,
    useShallow(({epoch}) => select(epoch)),
  );

export const useCorrections = (select = whole) => useStore(useServices().corrections.state, select);

export const useReceiver = () => useStore(useServices().receiver.state);

export const useSky = () => usePolled(useServices().gnss.sky, SKY_REFRESH_MS);
