import {randomUUID} from 'node:crypto';
import {
  chunkCount,
  chunkRange,
  damagedFile,
  packChunk,
  requireShareableSize,
  unpackChunk,
} from '../../../src/formats/chunks.js';
import {sha256Hex} from '../../../src/survey/hash.js';
import {Problem} from '../../../src/survey/problem.js';
import {projectRef} from '../admin.js';
import {newRecord} from './envelope.js';

const fileRef = (projectId, fileId) => projectRef(projectId).collection('files').doc(fileId);

const chunkRef = (file, index) => file.collection('chunks').doc(String(index));

export const readSharedFile = async (projectId, fileId) => {
  const file = fileRef(projectId, fileId);
  const manifest = (await file.get()).data();
  if (!manifest) throw new Problem('sharedFiles.notUploaded');
  requireShareableSize(manifest.size);
  const refs = Array.from({length: chunkCount(manifest.size)}, (_, i) => chunkRef(file, i));
  const chunks = await file.firestore.getAll(...refs);
  const bytes = Buffer.concat(chunks.map((chunk) => unpackChunk(chunk.get('bytes'))));
  if (sha256Hex(bytes) !== manifest.sha256) throw damagedFile();
  return new Uint8Array(bytes);
};

/** Resolves to the new file's id. */
export const writeSharedFile = async (projectId, {name, bytes, createdBy}) => {
  const file = fileRef(projectId, randomUUID());
  const size = bytes.length;
  requireShareableSize(size);
  for (let index = 0; index < chunkCount(size); index += 1) {
    const {start, end} = chunkRange(index, size);
    const packed = Buffer.from(packChunk(bytes.subarray(start, end)));
    await chunkRef(file, index).create({createdBy, bytes: packed});
  }
  const manifest = {id: file.id, projectId, name, size, sha256: sha256Hex(bytes)};
  await file.create(newRecord(manifest, createdBy));
  return file.id;
};
