import {useNavigation} from '@react-navigation/native';
import {useFrameWarning} from '../../hooks/frames/useFrameWarning.js';
import {useSurveyWarning} from '../../hooks/survey/useSurveyWarning.js';
import {Banner} from '../index.js';

/** One banner at most, which leads to where its cause is mended. */
const SurveyWarning = () => {
  const navigation = useNavigation();
  const aboutShot = useSurveyWarning();
  const aboutFrame = useFrameWarning();
  const warning = aboutShot ?? aboutFrame;
  if (!warning) return null;
  const {tone, message, label, route, params} = warning;
  const action = route && {label, onPress: () => navigation.navigate(route, params)};
  return <Banner flush tone={tone} message={message} action={action} />;
};

export default SurveyWarning;
