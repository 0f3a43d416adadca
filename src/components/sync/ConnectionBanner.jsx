import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDialogs} from '../../context/DialogContext.jsx';
import {SPACE} from '../../css/theme.js';
import {useConnection} from '../../hooks/sync/useConnection.js';
import {useSyncState} from '../../hooks/sync/useSyncState.js';
import {Banner} from '../index.js';
import DownloadProgress from './DownloadProgress.jsx';

/** Says when the cloud is out of reach, when a download runs, and when sync needs the user. */
const ConnectionBanner = ({flush = true}) => {
  const {t} = useTranslation();
  const {toast} = useDialogs();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const connection = useConnection();
  const count = useSyncState(({conflicts, rejected, clashes}) => conflicts + rejected + clashes);
  const isOnline = connection === 'online';
  const wasOnline = useRef(isOnline);

  useEffect(() => {
    if (isOnline && !wasOnline.current && isFocused) toast(t('sync.backOnline'));
    wasOnline.current = isOnline;
  }, [isOnline, isFocused, toast, t]);

  return (
    <>
      {isOnline ? null : (
        <Banner
          flush={flush}
          tone="warning"
          icon="cloud-offline"
          message={t(`sync.${connection}`)}
        />
      )}
      {count > 0 ? (
        <Banner
          flush={flush}
          tone="danger"
          message={t('sync.needsYou', {count})}
          action={{label: t('sync.review'), onPress: () => navigation.navigate('Sync')}}
        />
      ) : null}
      <DownloadProgress style={flush && styles.download} />
    </>
  );
};

const styles = StyleSheet.create({
  download: {paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm},
});

export default ConnectionBanner;
