import {relinked} from '../../survey/importing/links.js';
import {mapping} from '../../survey/slices.js';
import {readArchive} from '../archive/readArchive.js';

/** Our own raw export. Its records get new ids, since the originals may be on this device too. */
export const archiveSource = {
  *open(bytes) {
    return {content: yield* readArchive(bytes)};
  },

  *records({points, setups, rawObservations}, _settings, {newId}) {
    const newIds = new Map();
    yield* mapping(setups.concat(points, rawObservations), ({id}) => newIds.set(id, newId()));
    const renew = (record) => relinked(record, newIds);
    return {
      points: yield* mapping(points, renew),
      setups: yield* mapping(setups, renew),
      rawObservations: yield* mapping(rawObservations, renew),
    };
  },
};
