import {createDocumentPicker} from '../../../src/platform/documents/documentPicker.js';
import {createDocumentSender} from '../../../src/platform/documents/documentSender.js';
import {createDocumentsService} from '../../../src/services/exchange/documentsService.js';
import {createMemoryDisk} from '../support/memoryDisk.js';

const BYTES = Uint8Array.of(1, 2, 3);
const COPY = 'data/cache/7f/picked';
const EXPORT = {name: '현황 1/2#.csv', bytes: BYTES, mimeType: 'text/csv'};
const STAGED = 'file:///cache/outgoing/%ED%98%84%ED%99%A9%201_2_.csv';

const backOut = () => Promise.reject(Object.assign(new Error(), {code: 'OPERATION_CANCELED'}));

const start = (overrides) => {
  const {files} = createMemoryDisk().mount();
  const picker = {
    errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
    pick: async () => [{uri: 'content://drive/1', name: 'a.csv', size: 3}],
    keepLocalCopy: jest.fn(async () => {
      await files.write(COPY, BYTES);
      return [{status: 'success', localUri: `file:///${COPY}`}];
    }),
    saveDocuments: jest.fn(async () => [{uri: 'content://usb/1', error: null}]),
    ...overrides,
  };
  const Share = {open: jest.fn()};
  const cache = {...files, absolutePath: (path) => `/cache/${path}`};
  const platform = {
    pickDocument: createDocumentPicker({picker, disk: files}),
    ...createDocumentSender({picker, Share, cache}),
  };
  return {documents: createDocumentsService({platform}), picker, Share, files};
};

test('a picked file is read, and its copy removed', async () => {
  const {documents, files} = start();
  expect(await documents.pick()).toEqual({name: 'a.csv', bytes: BYTES});
  expect(await files.size(COPY)).toBeNull();
});

test('a file over the limit is refused before it is even copied', async () => {
  const {documents, picker} = start();
  await expect(documents.pick({maxBytes: 2})).rejects.toThrow('documents.tooLarge');
  expect(picker.keepLocalCopy).not.toHaveBeenCalled();
  expect(await documents.pick({maxBytes: 2, maxBytesByExtension: {csv: 3}})).not.toBeNull();
});

test('a file of unknown size is measured before it is read', async () => {
  const {documents, files} = start({
    pick: async () => [{uri: 'content://1', name: null, size: null}],
  });
  await expect(documents.pick({maxBytes: 2})).rejects.toThrow('documents.tooLarge');
  expect(await files.size(COPY)).toBeNull();
});

test('backing out is no error, but a failed copy or save is', async () => {
  const left = start({pick: backOut, saveDocuments: backOut}).documents;
  expect([await left.pick(), await left.save(EXPORT)]).toEqual([null, false]);
  const {documents} = start({
    keepLocalCopy: async () => [{status: 'error', copyError: 'offline'}],
    saveDocuments: async () => [{error: 'disk full'}],
  });
  await expect(documents.pick()).rejects.toThrow('offline');
  await expect(documents.save(EXPORT)).rejects.toThrow('disk full');
});

test('a file is shared and saved from the cache, under a safe name', async () => {
  const {documents, picker, Share, files} = start();
  await documents.share(EXPORT);
  expect(await files.read('outgoing/현황 1_2_.csv')).toEqual(BYTES);
  expect(Share.open).toHaveBeenCalledWith({url: STAGED, type: 'text/csv', failOnCancel: false});
  expect(await documents.save(EXPORT)).toBe(true);
  expect(picker.saveDocuments).toHaveBeenCalledWith({
    sourceUris: [STAGED],
    fileName: '현황 1_2_.csv',
    mimeType: 'text/csv',
  });
});
