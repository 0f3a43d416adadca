import {useStore} from 'zustand';
import {useServices} from '../../context/ServicesContext.jsx';
import {STARTER_FAVOURITES} from '../../survey/codes/starterCodes.js';
import {toggled} from '../../utils/options.js';
import {usePreference} from '../usePreference.js';

/** `{codes, featureOf}` of the open job. */
export const useJobCodes = () => useStore(useServices().codes.state);

export const useOpenLines = () =>
  useStore(useServices().linework.state, ({openLines}) => openLines);

/** The user's own favourite codes, in the order that they were starred. */
export const useFavourites = () => {
  const [favourites, setFavourites] = usePreference('favouriteCodes', STARTER_FAVOURITES);
  const toggle = (code) => setFavourites(toggled(favourites, code));
  return {favourites, toggle};
};
