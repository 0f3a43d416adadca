import ResetPasswordScreen from '../../screens/account/ResetPasswordScreen.jsx';
import SignUpScreen from '../../screens/account/SignUpScreen.jsx';
import WelcomeScreen from '../../screens/account/WelcomeScreen.jsx';

export const signedOutRoutes = {
  SignIn: WelcomeScreen,
  SignUp: SignUpScreen,
  ResetPassword: ResetPasswordScreen,
};

export const teamRoutes = {};
