import {useMemo} from 'react';
import {useRecords} from '../useRecords.js';

/** The grids that a job here could use, oldest first: the device's, then the project's. */
export const useGeoidFiles = (projectId) => {
  const shared = useRecords('geoidFiles', projectId);
  const local = useRecords('geoidFiles', null);
  return useMemo(() => {
    const isShared = ({sha256, kind}) =>
      shared.records.some((file) => file.sha256 === sha256 && file.kind === kind);
    return {
      files: [...local.records.filter((file) => !isShared(file)), ...shared.records],
      loaded: shared.loaded && local.loaded,
    };
  }, [shared, local]);
};
