import {useTranslation} from 'react-i18next';
import EmptyState from './EmptyState.jsx';

const NoMatches = () => {
  const {t} = useTranslation();
  return <EmptyState icon="search" tone="muted" title={t('common.noMatches')} />;
};

export default NoMatches;
