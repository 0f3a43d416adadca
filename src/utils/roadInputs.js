import {string} from 'yup';
import {Problem} from '../survey/problem.js';
import {parseStation, readStation} from '../survey/roads/stationText.js';
import {message, REQUIRED, typedNumber} from './validation.js';

export const OFFSET_INPUT = typedNumber({min: -1000, max: 1000});

export const INTERVAL_INPUT = typedNumber({min: 0.5, max: 1000});

/** Any station, in either notation. It stays text, for `parseStation`. */
export const typedStation = (style) =>
  string()
    .required(REQUIRED)
    .test(
      'readable',
      message('road.unreadableStation'),
      (text) => parseStation(text, style) != null,
    );

/** A station of this road. It stays text, for `readStation`, whose `options` it takes. */
export const typedRoadStation = (road, style, options) =>
  string()
    .required(REQUIRED)
    .test('onRoad', (text, {createError}) => {
      try {
        return readStation(road, text, style, options) != null;
      } catch (error) {
        if (!(error instanceof Problem)) throw error;
        return createError({message: message(error.key, error.params)});
      }
    });
