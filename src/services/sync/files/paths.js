/** Each account's files are in a folder named after it. */
export const filePath = (uid, fileId) => `${uid}/shared/${fileId}`;
