import {writeSharedFile} from '../sync/files.js';
import {makeDeliverables} from './deliverables.js';
import {fontPaths} from './fonts.js';
import {loadProject} from './loadProject.js';

/** Makes the files and stores them. Resolves to what the report's record keeps of them. */
export const makeReport = async (request, run) => {
  const {projectId, jobIds, uid} = request;
  const loaded = await loadProject(projectId, jobIds, run.stage(0, 25));
  const {files: made, ...counts} = await makeDeliverables(
    {...request, ...loaded, issuedAt: Date.now()},
    {fonts: fontPaths(), onProgress: run.stage(25, 85)},
  );
  const files = [];
  for (const {kind, name, bytes} of made) {
    const fileId = await writeSharedFile(projectId, {name, bytes, createdBy: uid});
    files.push({kind, name, size: bytes.length, fileId});
    run.stage(85, 100)(files.length / made.length);
  }
  const pathOf = (wanted) => files.find(({kind}) => kind === wanted).fileId;
  return {...counts, files, pdfPath: pathOf('pdf'), dxfPath: pathOf('dxf')};
};
