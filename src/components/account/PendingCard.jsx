import {useTranslation} from 'react-i18next';
import {useAccountCheck} from '../../hooks/account/useAccountActions.js';
import {Button} from '../index.js';
import NoticeCard from './NoticeCard.jsx';

const PendingCard = () => {
  const {t} = useTranslation();
  const [handleCheck, checking] = useAccountCheck(({certified}) =>
    certified ? t('account.nowCertified') : t('account.stillPending'),
  );
  return (
    <NoticeCard
      icon="hourglass"
      tone="warning"
      title={t('account.pendingTitle')}
      message={t('account.pendingMessage')}>
      <Button
        variant="tinted"
        icon="refresh"
        title={t('account.checkAgain')}
        busy={checking}
        onPress={handleCheck}
      />
    </NoticeCard>
  );
};

export default PendingCard;
