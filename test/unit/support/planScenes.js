import {resolveFrame} from '../../../src/survey/frame/index.js';
import {buildDrawingSource} from '../../../src/survey/plan/drawingSource.js';
import {createSketcher, switchReader} from '../../../src/survey/plan/scene.js';
import {runToEnd} from '../../../src/survey/slices.js';
import {dxfText} from './dxfText.js';
import {readDxf} from './readDxf.js';

export const CENTRAL = resolveFrame({crsId: 'KR-TM-CENTRAL'});

export const viewOf = (camera) => ({n: 0, e: 0, scale: 1, width: 400, height: 400, ...camera});

export const drawingOf = (...parts) => runToEnd(readDxf(Buffer.from(dxfText(...parts)))).drawing;

export const sourceOf = (drawing, {frame = CENTRAL, crsId = CENTRAL.crsId} = {}) =>
  runToEnd(buildDrawingSource({key: 'site', name: 'site.dxf', drawing, frame, crsId}));

export const sketchOf = (source, view, switches = {}) =>
  createSketcher(view, switchReader(switches))([source])[0];

export const pathsOf = ({strokes}) => [...strokes.values()].flatMap(({paths}) => paths);

export const pairsOf = (values) => values.flatMap((x, i) => (i % 2 ? [] : [[x, values[i + 1]]]));
