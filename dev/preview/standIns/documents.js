const pickDocument = () =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {type: 'file', hidden: true});
    const finish = () => {
      const [file] = input.files;
      const read = async () => new Uint8Array(await file.arrayBuffer());
      input.remove();
      resolve(file ? {name: file.name, size: file.size, read} : null);
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });

const download = async ({name, bytes, mimeType}) => {
  const href = URL.createObjectURL(new Blob([bytes], {type: mimeType}));
  Object.assign(document.createElement('a'), {href, download: name}).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
  return true;
};

export const createDocumentStandIns = () => ({
  pickDocument,
  shareDocument: download,
  saveDocument: download,
});
