import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../context/LanguageContext.jsx';
import {formatAgo} from '../../utils/dates.js';
import {usePolled} from '../usePolled.js';

const MINUTE_MS = 60_000;

/** `{icon, text}` for when a project last synced, kept true as the minutes pass. */
export const useProjectStatus = ({pending, lastSyncedAt}) => {
  const {t} = useTranslation();
  const language = useLanguage();
  const now = usePolled(Date.now, MINUTE_MS);

  if (pending) return {icon: 'cloud-upload-outline', text: t('projects.notSent')};
  if (!lastSyncedAt) return {icon: 'cloud-download-outline', text: t('projects.neverSynced')};
  const isFresh = now - lastSyncedAt < MINUTE_MS;
  const ago = isFresh ? t('projects.justNow') : formatAgo(lastSyncedAt, language);
  return {icon: 'cloud-done-outline', text: t('projects.syncedAgo', {ago})};
};
