import CalculationsScreen from '../../screens/calculations/CalculationsScreen.jsx';
import CorrectPointsScreen from '../../screens/frames/CorrectPointsScreen.jsx';
import GeoidsScreen from '../../screens/frames/GeoidsScreen.jsx';
import LocalizationScreen from '../../screens/frames/LocalizationScreen.jsx';
import MeasurePairScreen from '../../screens/frames/MeasurePairScreen.jsx';
import RecalculateScreen from '../../screens/frames/RecalculateScreen.jsx';
import JobEditorScreen from '../../screens/job/JobEditorScreen.jsx';

export const frameRoutes = {
  Calculations: CalculationsScreen,
  CorrectPoints: CorrectPointsScreen,
  Geoids: GeoidsScreen,
  JobEditor: JobEditorScreen,
  Localization: LocalizationScreen,
  MeasurePair: MeasurePairScreen,
  Recalculate: RecalculateScreen,
};
