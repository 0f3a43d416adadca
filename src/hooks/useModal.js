import {useState} from 'react';

/** Which of a screen's several sheets is `shown`, by name. `opener(name)` is an `onPress`. */
export const useModal = (initial = null) => {
  const [shown, show] = useState(initial);
  return {shown, show, opener: (name) => () => show(name), close: () => show(null)};
};
