import {contentOf} from './collections.js';

/** The change that keeps a point's version, for when another replaces it. */
export const historyOf = (point, cause) => ({
  collection: 'pointHistory',
  create: {
    jobId: point.jobId,
    projectId: point.projectId,
    pointId: point.id,
    cause,
    version: {
      ...contentOf('points', point),
      updatedBy: point.updatedBy,
      updatedAt: point.updatedAt,
    },
  },
});

/** The change that makes a kept version the point's current one. */
export const restoring = (pointId, version) => ({
  collection: 'points',
  id: pointId,
  patch: {...contentOf('points', version), deleted: false},
});

/** The point as it was in each of its `history`, newest first. Two devices may have kept the same. */
export const earlierVersions = (point, history) => {
  const keyOf = ({updatedBy, updatedAt}) => `${updatedBy} ${updatedAt}`;
  const versions = new Map(
    history.map(({version, cause}) => [keyOf(version), {...point, ...version, cause}]),
  );
  versions.delete(keyOf(point));
  return [...versions.values()].sort((a, b) => b.updatedAt - a.updatedAt);
};
