import {execFileSync, spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import which from 'which';

const OUTPUT = {encoding: 'utf8', maxBuffer: 2 ** 28};

export const inScratchFolder = (work) => {
  const folder = mkdtempSync(join(tmpdir(), 'tribrach-cad-'));
  try {
    return work(folder);
  } finally {
    rmSync(folder, {recursive: true});
  }
};

const onFile = (bytes, command, args) =>
  inScratchFolder((folder) => {
    const file = join(folder, 'drawing.dxf');
    writeFileSync(file, bytes);
    return execFileSync(command, [...args, file], OUTPUT);
  });

/** What `ezdxf audit` prints. A sound file gets "No errors found." */
export const auditDxf = (bytes) => onFile(bytes, 'ezdxf', ['audit']);

/** The GeoJSON features that GDAL finds in a DXF. */
export const readWithGdal = (bytes) =>
  JSON.parse(onFile(bytes, 'ogr2ogr', ['-f', 'GeoJSON', '/vsistdout/'])).features;

/** Runs a script with the first Python on PATH that has ezdxf. */
export const runWithEzdxf = (script, ...args) => {
  const hasEzdxf = (python) => spawnSync(python, ['-c', 'import ezdxf']).status === 0;
  const python = which.sync('python3', {all: true}).find(hasEzdxf);
  if (!python) throw new Error('These tests need Python with ezdxf (python3-ezdxf in Debian).');
  return execFileSync(python, [script, ...args], OUTPUT);
};
