import {useTranslation} from 'react-i18next';
import {describeError} from '../utils/describeError.js';
import Banner from './Banner.jsx';

/** Anything that was thrown, in words. Nothing while there is no `error`. */
const ErrorBanner = ({error, onRetry, ...props}) => {
  const {t} = useTranslation();
  if (!error) return null;
  const action = onRetry && {label: t('common.retry'), onPress: onRetry};
  return <Banner tone="danger" message={describeError(t, error)} action={action} {...props} />;
};

export default ErrorBanner;
