import {useTranslation} from 'react-i18next';
import {useAccountCheck, useResendVerification} from '../../hooks/account/useAccountActions.js';
import {Button} from '../index.js';
import NoticeCard from './NoticeCard.jsx';

const VerifyEmailCard = ({email}) => {
  const {t} = useTranslation();
  const [handleResend, sending] = useResendVerification();
  const [handleCheck, checking] = useAccountCheck(({emailVerified}) =>
    emailVerified ? t('account.verified') : t('account.stillUnverified'),
  );
  return (
    <NoticeCard
      icon="mail-unread"
      tone="info"
      title={t('account.verifyTitle')}
      message={t('account.verifyMessage', {email})}>
      <Button
        variant="secondary"
        title={t('account.resend')}
        busy={sending}
        onPress={handleResend}
      />
      <Button
        variant="tinted"
        title={t('account.verifyDone')}
        busy={checking}
        onPress={handleCheck}
      />
    </NoticeCard>
  );
};

export default VerifyEmailCard;
