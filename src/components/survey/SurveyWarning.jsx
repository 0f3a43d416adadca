import {useNavigation} from '@react-navigation/native';
import {useSurveyWarning} from '../../hooks/survey/useSurveyWarning.js';
import FrameWarnings from '../frames/FrameWarnings.jsx';
import {Banner} from '../index.js';

const SurveyWarning = () => {
  const navigation = useNavigation();
  const warning = useSurveyWarning();
  if (!warning) return <FrameWarnings />;
  const {tone, message, label, route} = warning;
  const action = route && {label, onPress: () => navigation.navigate(route)};
  return <Banner flush tone={tone} message={message} action={action} />;
};

export default SurveyWarning;
