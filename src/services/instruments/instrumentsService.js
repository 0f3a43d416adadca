import {createStore} from 'zustand/vanilla';
import {stopAll} from '../subscriptions.js';
import {createLinkController} from './linkController.js';

/** A receiver and a total station may both be connected. The active one measures. */
export const createInstrumentsService = ({platform, prefs}) => {
  const state = createStore(() => ({active: prefs.get('activeInstrument') ?? 'gnss'}));
  const gnss = createLinkController({links: platform.links, prefs, preference: 'gnssDevice'});
  const ts = createLinkController({links: platform.links, prefs, preference: 'tsDevice'});

  const setActive = (active) => {
    state.setState({active});
    return prefs.set({activeInstrument: active});
  };

  return {state, setActive, gnss, ts, dispose: () => stopAll([gnss.dispose, ts.dispose])};
};
