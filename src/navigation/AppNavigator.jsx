import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {StatusBar} from 'react-native';
import {useUser} from '../context/AccountContext.jsx';
import {useTheme} from '../context/ThemeContext.jsx';
import {codeRoutes} from './routes/codeRoutes.js';
import {exchangeRoutes} from './routes/exchangeRoutes.js';
import {frameRoutes} from './routes/frameRoutes.js';
import {instrumentRoutes} from './routes/instrumentRoutes.js';
import {planRoutes} from './routes/planRoutes.js';
import {reportRoutes} from './routes/reportRoutes.js';
import {stakeoutRoutes} from './routes/stakeoutRoutes.js';
import {surveyRoutes} from './routes/surveyRoutes.js';
import {syncRoutes} from './routes/syncRoutes.js';
import {signedOutRoutes, teamRoutes} from './routes/teamRoutes.js';
import {totalStationRoutes} from './routes/totalStationRoutes.js';

const Stack = createNativeStackNavigator();

// The first route is where the stack starts.
const SIGNED_IN_ROUTES = {
  ...teamRoutes,
  ...syncRoutes,
  ...frameRoutes,
  ...surveyRoutes,
  ...instrumentRoutes,
  ...totalStationRoutes,
  ...planRoutes,
  ...exchangeRoutes,
  ...stakeoutRoutes,
  ...codeRoutes,
  ...reportRoutes,
};

// Not freezeOnBlur: with three screens frozen, React retries them without end.
const SCREEN_OPTIONS = {headerShown: false};
const NO_DOCUMENT_TITLE = {enabled: false};

const navigationTheme = ({dark, colors}) => {
  const base = dark ? DarkTheme : DefaultTheme;
  const {primary, page, card, text, border} = colors;
  return {...base, colors: {...base.colors, primary, background: page, card, text, border}};
};

const AppNavigator = () => {
  const theme = useTheme();
  const routes = useUser() ? SIGNED_IN_ROUTES : signedOutRoutes;
  return (
    <NavigationContainer
      theme={useMemo(() => navigationTheme(theme), [theme])}
      documentTitle={NO_DOCUMENT_TITLE}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(routes).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default AppNavigator;
