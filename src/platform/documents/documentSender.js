import {unlessCancelled} from './documentPicker.js';

export const createDocumentSender = ({picker, Share, cache}) => {
  // react-native-share's file provider serves the cache folder. The receiving app may read the
  // file long after the sheet closes, so it is left for Android to clear.
  const stage = async ({name, bytes}) => {
    await cache.write(`outgoing/${name}`, bytes);
    return encodeURI(`file://${cache.absolutePath(`outgoing/${name}`)}`);
  };

  return {
    shareDocument: async (file) => {
      await Share.open({url: await stage(file), type: file.mimeType, failOnCancel: false});
    },
    saveDocument: async (file) => {
      const options = {
        sourceUris: [await stage(file)],
        fileName: file.name,
        mimeType: file.mimeType,
      };
      const [saved] = (await unlessCancelled(picker, picker.saveDocuments(options))) ?? [];
      if (saved?.error) throw new Error(saved.error);
      return saved !== undefined;
    },
  };
};
