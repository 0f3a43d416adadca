import {declaredFields} from '../../survey/sync/collections.js';

const collection = 'alignments';

/** The alignments of the open job. */
export const createAlignmentService = ({store, session}) => {
  const changeFor = (alignment) =>
    alignment.id
      ? {collection, id: alignment.id, patch: declaredFields(collection, alignment)}
      : {
          collection,
          create: {
            jobId: session.state.getState().job.id,
            ...declaredFields(collection, alignment),
          },
        };

  return {
    /** Stores new and changed alignments. The first becomes the one that the road screens open. */
    save: async (list) => {
      const stored = await store.commit(list.map(changeFor));
      await session.state.getState().memory.set({alignmentId: stored[0].id});
      return stored;
    },
    remove: (id) => store.commit([{collection, id, patch: {deleted: true}}]),
    restore: (id) => store.commit([{collection, id, patch: {deleted: false}}]),
  };
};
