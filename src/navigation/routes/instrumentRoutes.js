import CorrectionsScreen from '../../screens/instruments/CorrectionsScreen.jsx';
import InstrumentScreen from '../../screens/instruments/InstrumentScreen.jsx';
import ReceiverProfileScreen from '../../screens/instruments/ReceiverProfileScreen.jsx';

export const instrumentRoutes = {
  Instrument: InstrumentScreen,
  Corrections: CorrectionsScreen,
  ReceiverProfile: ReceiverProfileScreen,
};
