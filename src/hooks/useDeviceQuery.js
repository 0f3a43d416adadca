import {useQuery} from '@tanstack/react-query';

/** A query of what is on the device. It is read afresh for each screen, and a failure is thrown. */
export const useDeviceQuery = (queryKey, queryFn, options) =>
  useQuery({
    queryKey,
    queryFn,
    gcTime: 0,
    structuralSharing: false,
    throwOnError: true,
    ...options,
  });
