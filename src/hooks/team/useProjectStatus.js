import {useEffect, useReducer} from 'react';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../context/LanguageContext.jsx';
import {formatAgo} from '../../utils/dates.js';

const MINUTE_MS = 60_000;

/** `{icon, text}` for when a project last synced, kept true as the minutes pass. */
export const useProjectStatus = ({pending, lastSyncedAt}) => {
  const {t} = useTranslation();
  const language = useLanguage();
  const [, tick] = useReducer((minutes) => minutes + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, MINUTE_MS);
    return () => clearInterval(timer);
  }, []);

  if (pending) return {icon: 'cloud-upload-outline', text: t('projects.notSent')};
  if (!lastSyncedAt) return {icon: 'cloud-download-outline', text: t('projects.neverSynced')};
  const isFresh = Date.now() - lastSyncedAt < MINUTE_MS;
  const ago = isFresh ? t('projects.justNow') : formatAgo(lastSyncedAt, language);
  return {icon: 'cloud-done-outline', text: t('projects.syncedAgo', {ago})};
};
