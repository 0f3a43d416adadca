import {useEffect, useState} from 'react';

// When Android makes the activity again, the app mounts again while its JavaScript lives on. New
// services wait until the old ones have finished writing.
let disposals = Promise.resolve();

/** The services that `build` resolves to, or null until then. They are disposed of on unmount. */
export const useBuiltServices = (build) => {
  const [{services, error}, setOutcome] = useState({services: null});

  useEffect(() => {
    const building = disposals.then(build).then(
      (built) => {
        setOutcome({services: built});
        return built;
      },
      (failure) => setOutcome({error: failure}),
    );
    return () => {
      const disposal = building.then((built) => built?.dispose());
      disposals = Promise.allSettled([disposals, disposal]).then(() => {});
    };
  }, [build]);

  if (error) throw error;
  return services;
};
