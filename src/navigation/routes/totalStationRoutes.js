import NewSetupScreen from '../../screens/totalStation/NewSetupScreen.jsx';
import SetupScreen from '../../screens/totalStation/SetupScreen.jsx';
import StationSetupScreen from '../../screens/totalStation/StationSetupScreen.jsx';

export const totalStationRoutes = {
  StationSetup: StationSetupScreen,
  NewSetup: NewSetupScreen,
  Setup: SetupScreen,
};
