import {format} from 'date-fns/format';
import {formatDistanceToNow} from 'date-fns/formatDistanceToNow';
import {enUS} from 'date-fns/locale/en-US';
import {ko} from 'date-fns/locale/ko';
import {DASH} from './format.js';

const LOCALES = {en: enUS, ko};

export const formatDateTime = (epochMs) =>
  epochMs == null ? DASH : format(epochMs, 'yyyy-MM-dd HH:mm:ss');

export const formatAgo = (epochMs, language) =>
  formatDistanceToNow(Math.min(epochMs, Date.now()), {addSuffix: true, locale: LOCALES[language]});
