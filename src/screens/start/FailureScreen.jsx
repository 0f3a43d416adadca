import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../../components/index.js';
import {makeStyles} from '../../context/ThemeContext.jsx';
import {describeError} from '../../utils/describeError.js';

const FailureScreen = ({error, onRetry}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title={t('common.failureTitle')}
        message={`${describeError(t, error)}\n\n${t('common.failureMessage')}`}
        action={{label: t('common.retry'), onPress: onRetry}}
      />
    </View>
  );
};

const useStyles = makeStyles(({colors}) => ({screen: {flex: 1, backgroundColor: colors.page}}));

export default FailureScreen;
