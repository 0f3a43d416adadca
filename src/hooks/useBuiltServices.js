import {useEffect, useState} from 'react';

/** The services that `build` resolves to, or null until then. They are disposed of on unmount. */
export const useBuiltServices = (build) => {
  const [{services, error}, setOutcome] = useState({services: null});

  useEffect(() => {
    const building = build().then(
      (built) => {
        setOutcome({services: built});
        return built;
      },
      (failure) => setOutcome({error: failure}),
    );
    return () => {
      building.then((built) => built?.dispose());
    };
  }, [build]);

  if (error) throw error;
  return services;
};
