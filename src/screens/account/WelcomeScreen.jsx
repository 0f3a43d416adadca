import {useSetting} from '../../hooks/usePreference.js';
import OnboardingScreen from './OnboardingScreen.jsx';
import SignInScreen from './SignInScreen.jsx';

/** The introduction once for each device, and the sign-in form ever after. */
const WelcomeScreen = ({navigation}) => {
  const [onboarded, setOnboarded] = useSetting('onboarded', false);
  return onboarded ? (
    <SignInScreen navigation={navigation} />
  ) : (
    <OnboardingScreen onDone={() => setOnboarded(true)} />
  );
};

export default WelcomeScreen;
