import AlignmentFromDrawingScreen from '../../screens/roads/AlignmentFromDrawingScreen.jsx';
import AlignmentImportScreen from '../../screens/roads/AlignmentImportScreen.jsx';
import AlignmentScreen from '../../screens/roads/AlignmentScreen.jsx';
import AlignmentsScreen from '../../screens/roads/AlignmentsScreen.jsx';
import CrossSectionScreen from '../../screens/roads/CrossSectionScreen.jsx';
import RoadStakeoutScreen from '../../screens/roads/RoadStakeoutScreen.jsx';
import LineStakeoutScreen from '../../screens/stakeout/LineStakeoutScreen.jsx';
import StakeListScreen from '../../screens/stakeout/StakeListScreen.jsx';
import StakeoutScreen from '../../screens/stakeout/StakeoutScreen.jsx';

export const stakeoutRoutes = {
  Stakeout: StakeoutScreen,
  StakeList: StakeListScreen,
  LineStakeout: LineStakeoutScreen,
  RoadStakeout: RoadStakeoutScreen,
  CrossSection: CrossSectionScreen,
  Alignments: AlignmentsScreen,
  Alignment: AlignmentScreen,
  AlignmentImport: AlignmentImportScreen,
  AlignmentFromDrawing: AlignmentFromDrawingScreen,
};
