import {createStore} from 'zustand/vanilla';
import {safeFileName} from '../../formats/fileName.js';
import {Problem} from '../../survey/problem.js';

const MEGABYTE = 2 ** 20;

const MAX_FILE_BYTES = 20 * MEGABYTE;

/** Files that come from, and go to, other apps. */
export const createDocumentsService = ({platform}) => {
  /** `picked` carries a file to the screen that reads it; it is too large for route params. */
  const state = createStore(() => ({picked: null}));

  /** Resolves to `{name, bytes}`, or to null where the user chose nothing. */
  const pick = async ({maxBytes = MAX_FILE_BYTES, maxBytesByExtension = {}} = {}) => {
    const file = await platform.pickDocument();
    if (!file) return null;
    try {
      const extension = file.name.split('.').pop().toLowerCase();
      const limit = new Map(Object.entries(maxBytesByExtension)).get(extension) ?? maxBytes;
      if (file.size > limit) throw new Problem('documents.tooLarge', {limit: limit / MEGABYTE});
      return {name: file.name, bytes: await file.read()};
    } finally {
      await file.release?.();
    }
  };

  const named = (file) => ({...file, name: safeFileName(file.name)});

  return {
    state,
    pick,
    /** Offers `{name, bytes, mimeType}` to other apps. */
    share: (file) => platform.shareDocument(named(file)),
    /** Writes it where the user chooses, such as a USB stick. Resolves to false if they back out. */
    save: (file) => platform.saveDocument(named(file)),
  };
};
