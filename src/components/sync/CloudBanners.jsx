import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useServices} from '../../context/ServicesContext.jsx';
import SignInAgainModal from '../account/SignInAgainModal.jsx';
import {Banner} from '../index.js';
import ConnectionBanner from './ConnectionBanner.jsx';

/** Why nothing reaches the cloud just now, if that is so. */
const CloudBanners = ({flush}) => {
  const {t} = useTranslation();
  const sessionLost = useStore(useServices().account.state, (state) => state.sessionLost);
  const [asking, setAsking] = useState(false);
  if (!sessionLost) return <ConnectionBanner flush={flush} />;
  return (
    <>
      <Banner
        flush={flush}
        tone="warning"
        icon="key"
        message={t('account.sessionLost')}
        action={{label: t('account.signInAgain'), onPress: () => setAsking(true)}}
      />
      {asking ? <SignInAgainModal onClose={() => setAsking(false)} /> : null}
    </>
  );
};

export default CloudBanners;
