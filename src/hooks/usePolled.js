import {useEffect, useState} from 'react';

/** What `read()` gives, asked again at each interval. `read` must stay the same function. */
export const usePolled = (read, intervalMs) => {
  const [value, setValue] = useState(read);
  useEffect(() => {
    const timer = setInterval(() => setValue(read()), intervalMs);
    return () => clearInterval(timer);
  }, [read, intervalMs]);
  return value;
};
