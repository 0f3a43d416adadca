import ExportScreen from '../../screens/exchange/ExportScreen.jsx';
import ImportScreen from '../../screens/exchange/ImportScreen.jsx';
import PointImportScreen from '../../screens/exchange/PointImportScreen.jsx';

export const exchangeRoutes = {
  Import: ImportScreen,
  PointImport: PointImportScreen,
  Export: ExportScreen,
};
