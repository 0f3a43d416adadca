import ConflictScreen from '../../screens/sync/ConflictScreen.jsx';
import PointHistoryScreen from '../../screens/sync/PointHistoryScreen.jsx';
import SyncScreen from '../../screens/sync/SyncScreen.jsx';

export const syncRoutes = {
  Sync: SyncScreen,
  Conflict: ConflictScreen,
  PointHistory: PointHistoryScreen,
};
