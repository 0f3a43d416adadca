import {useNavigation} from '@react-navigation/native';
import {useFrameWarning} from '../../hooks/frames/useFrameWarning.js';
import {Banner} from '../index.js';

/** One banner at most, which leads to where the job's frame is mended. */
const FrameWarnings = () => {
  const navigation = useNavigation();
  const warning = useFrameWarning();
  if (!warning) return null;
  const {tone, message, label, route, params} = warning;
  const action = {label, onPress: () => navigation.navigate(route, params)};
  return <Banner flush tone={tone} message={message} action={action} />;
};

export default FrameWarnings;
