import DrawingImportScreen from '../../screens/plan/DrawingImportScreen.jsx';
import DrawingsScreen from '../../screens/plan/DrawingsScreen.jsx';
import PlanScreen from '../../screens/plan/PlanScreen.jsx';

export const planRoutes = {
  Plan: PlanScreen,
  Drawings: DrawingsScreen,
  DrawingImport: DrawingImportScreen,
};
