import {useCallback, useState} from 'react';
import {initReactI18next} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import DialogHost from './src/components/dialogs/DialogHost.jsx';
import {ErrorBoundary} from './src/components/index.js';
import {createI18n} from './src/config/i18n.js';
import {AccountProvider} from './src/context/AccountContext.jsx';
import {DialogProvider} from './src/context/DialogContext.jsx';
import {LanguageProvider} from './src/context/LanguageContext.jsx';
import {ServicesProvider} from './src/context/ServicesContext.jsx';
import {ThemeProvider} from './src/context/ThemeContext.jsx';
import {useBuiltServices} from './src/hooks/useBuiltServices.js';
import AppNavigator from './src/navigation/AppNavigator.jsx';
import FailureScreen from './src/screens/start/FailureScreen.jsx';
import {createDeviceServices} from './src/services/createServices.js';

const renderFailure = (error, retry) => <FailureScreen error={error} onRetry={retry} />;

const Providers = ({platform}) => {
  const services = useBuiltServices(useCallback(() => createDeviceServices(platform), [platform]));
  if (!services) return null;
  return (
    <ServicesProvider services={services}>
      <LanguageProvider>
        <ThemeProvider>
          <AccountProvider>
            <DialogProvider>
              <AppNavigator />
              <DialogHost />
            </DialogProvider>
          </AccountProvider>
        </ThemeProvider>
      </LanguageProvider>
    </ServicesProvider>
  );
};

/** `platform` is everything that touches the device; docs/architecture.md lists its parts. */
const App = ({platform}) => {
  useState(() => createI18n(platform.locale, [initReactI18next]));
  return (
    <ErrorBoundary renderFailure={renderFailure}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <Providers platform={platform} />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ErrorBoundary>
  );
};

export default App;
