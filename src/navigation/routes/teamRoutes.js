import SignInScreen from '../../screens/account/SignInScreen.jsx';

export const signedOutRoutes = {SignIn: SignInScreen};

export const teamRoutes = {};
