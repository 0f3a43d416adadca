import {getDocFromServer} from 'firebase/firestore';
import {
  CHUNK_BYTES,
  chunkCount,
  damagedFile,
  requireShareableSize,
  unpackChunk,
} from '../../../formats/chunks.js';
import {Problem} from '../../../survey/problem.js';
import {chunkRef, readRecords} from '../cloud/remote.js';
import {failToStore} from '../store/table.js';
import {filePath} from './paths.js';

const CHUNKS_AT_ONCE = 4;

const findManifest = async ({platform, store}, projectId, fileId) => {
  const manifest =
    (await store.get('files', fileId)) ??
    (await readRecords(platform.firebase.db, projectId, 'files', [fileId]))[0];
  if (!manifest) throw new Problem('sharedFiles.notUploaded');
  requireShareableSize(manifest.size);
  return manifest;
};

/** The number of chunks that an earlier try left whole. If it was cut within one, it starts over. */
const chunksKept = async (files, partial) => {
  const kept = ((await files.size(partial)) ?? 0) / CHUNK_BYTES;
  if (Number.isInteger(kept)) return kept;
  await files.remove(partial);
  return 0;
};

/** Fetches a file into the cache. It gets its real name only once its hash is right. */
export const download = async (services, {projectId, fileId, onProgress}) => {
  const {files, firebase} = services.platform;
  const manifest = await findManifest(services, projectId, fileId);
  const path = filePath(services.uid, fileId);
  const partial = `${path}.part`;
  const count = chunkCount(manifest.size);

  for (let next = await chunksKept(files, partial); next < count; next += CHUNKS_AT_ONCE) {
    onProgress(next / count);
    const chunks = await Promise.all(
      Array.from({length: Math.min(CHUNKS_AT_ONCE, count - next)}, (_, i) =>
        getDocFromServer(chunkRef(firebase.db, manifest, next + i)),
      ),
    );
    for (const chunk of chunks) {
      await files
        .append(partial, unpackChunk(chunk.get('bytes')?.toUint8Array()))
        .catch(failToStore);
    }
  }
  if ((await files.sha256(partial)) !== manifest.sha256) {
    await files.remove(partial);
    throw damagedFile();
  }
  await files.move(partial, path).catch(failToStore);
};
