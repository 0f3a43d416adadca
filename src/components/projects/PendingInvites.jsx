import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../context/LanguageContext.jsx';
import {formatAgo} from '../../utils/dates.js';
import {joinParts} from '../../utils/format.js';
import {Card, ErrorBanner, IconButton, ListRow, Section} from '../index.js';

/** Takes what `useInvites` gives. */
const PendingInvites = ({pending, error, refetch, cancel, cancelling}) => {
  const {t} = useTranslation();
  const language = useLanguage();
  if (!error && pending.length === 0) return null;
  return (
    <Section title={t('members.pendingInvites')}>
      <ErrorBanner tone="warning" error={error} onRetry={refetch} />
      <Card flush>
        {pending.map(({email, role, createdAt}) => (
          <ListRow
            key={email}
            icon="mail-outline"
            tone="warning"
            title={email}
            subtitle={joinParts(t(`members.roles.${role}`), formatAgo(createdAt, language))}
            accessory={
              <IconButton
                icon="close"
                tone="muted"
                label={t('members.cancelInvite', {email})}
                disabled={cancelling}
                onPress={() => cancel({email})}
              />
            }
          />
        ))}
      </Card>
    </Section>
  );
};

export default PendingInvites;
