import {rawRecords, readRaw} from '../raw/index.js';
import {decodeText} from '../text.js';

/** A total station's or another controller's file, which declares its own units and axes. */
export const instrumentSource = {
  *open(bytes, encoding) {
    const content = yield* readRaw(decodeText(bytes, encoding));
    return {content, settings: {inDegrees: content.inDegrees}};
  },

  *records(raw, {crsId}, {newId, frame}) {
    yield 0;
    return rawRecords(raw, {crsId, newId, onJobGrid: Boolean(crsId || frame.localization)});
  },
};
