import QualityScreen from '../../screens/report/QualityScreen.jsx';
import ReportsScreen from '../../screens/report/ReportsScreen.jsx';

export const reportRoutes = {Quality: QualityScreen, Reports: ReportsScreen};
