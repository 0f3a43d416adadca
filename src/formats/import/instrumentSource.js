import {rawRecords, readRaw, sniffRaw} from '../raw/index.js';
import {decodeText} from '../text.js';
import {Problem} from '../../survey/problem.js';

/** A total station's or another controller's file, which declares its own units and axes. */
export const instrumentSource = {
  *open(bytes, encoding) {
    const text = decodeText(bytes, encoding);
    const kind = sniffRaw(text);
    if (!kind) throw new Problem('fileKind.unknown');
    const content = yield* readRaw(text, kind);
    return {content, settings: {inDegrees: content.inDegrees}};
  },

  *records(raw, {crsId}, {newId, frame}) {
    yield 0;
    return rawRecords(raw, {crsId, newId, onJobGrid: Boolean(crsId || frame.localization)});
  },
};
