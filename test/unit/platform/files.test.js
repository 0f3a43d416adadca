import {createHash} from 'node:crypto';
import {existsSync, mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {appendFile, mkdir, readFile, rename, rm, stat} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createFiles} from '../../../src/platform/files/files.js';

const digest = (bytes) => createHash('sha256').update(bytes).digest('hex');

const BYTES = Uint8Array.from({length: 500_003}, (_, i) => i % 251).subarray(3);

let fs, files;
beforeEach(() => {
  // As in the library's Android module, `stat` and `unlink` fail on a missing file.
  fs = {
    DocumentDirectoryPath: mkdtempSync(join(tmpdir(), 'tribrach-')),
    appendFile,
    stat,
    moveFile: rename,
    exists: async (path) => existsSync(path),
    mkdir: (path) => mkdir(path, {recursive: true}),
    unlink: (path) => rm(path, {recursive: true}),
    hash: async (path) => digest(await readFile(path)),
    read: async (path, length, position, encoding) =>
      (await readFile(path)).toString(encoding, position, position + length),
  };
  files = createFiles(fs);
});
afterEach(() => rmSync(fs.DocumentDirectoryPath, {recursive: true}));

test('a file of several pieces reads back whole or in part', async () => {
  await files.write('a/b/grid', BYTES);
  expect(digest(await files.read('a/b/grid'))).toBe(digest(BYTES));
  expect(await files.sha256('a/b/grid')).toBe(digest(BYTES));
  expect(await files.read('a/b/grid', {start: 499_990, end: 600_000})).toEqual(
    BYTES.slice(499_990),
  );
});

test('an empty file is not a missing one', async () => {
  await files.write('a/empty', new Uint8Array());
  expect(await files.read('a/empty')).toEqual(new Uint8Array());
  await files.remove('a');
  await files.remove('a');
  expect(await files.read('a/empty')).toBeNull();
});

test('a disk that fills in mid-write leaves the old file and no litter', async () => {
  await files.write('grid', Uint8Array.of(1, 2));
  fs.appendFile = jest
    .fn()
    .mockImplementationOnce(appendFile)
    .mockRejectedValue(new Error('ENOSPC'));
  await expect(files.write('grid', BYTES)).rejects.toThrow('ENOSPC');
  expect(await files.read('grid')).toEqual(Uint8Array.of(1, 2));
  expect(readdirSync(fs.DocumentDirectoryPath)).toEqual(['grid']);
});
