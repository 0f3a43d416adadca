import {createI18n} from '../../../src/config/i18n.js';
import {detectFormat} from '../../../src/formats/detect.js';
import {listPoints, openPointFile} from '../../../src/formats/import/index.js';
import {runToEnd} from '../../../src/survey/slices.js';

const {t} = createI18n('en');

/** Text or bytes as the preview shows them, after the user's `choices`. */
export const preview = (content, choices) => {
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  const file = runToEnd(openPointFile(detectFormat(bytes), bytes));
  const settings = {...file.settings, ...choices};
  return {name: 'file', kind: file.kind, settings, listing: runToEnd(listPoints(file, settings))};
};

export const importInto = (device, job, content, {policy = 'rename', task, ...choices} = {}) => {
  const crsId = job.crsId === 'SITE' ? null : job.crsId;
  return device.imports.run(job, {...preview(content, {crsId, ...choices}), policy}, task);
};

export const exportFrom = (device, job, formatId, options) =>
  device.exports.build(job.id, formatId, {t, ...options});
