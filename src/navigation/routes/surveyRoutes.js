import BeforeYouLeaveScreen from '../../screens/checks/BeforeYouLeaveScreen.jsx';
import CheckResultScreen from '../../screens/checks/CheckResultScreen.jsx';
import CheckShotScreen from '../../screens/checks/CheckShotScreen.jsx';
import ControlScreen from '../../screens/checks/ControlScreen.jsx';
import DeletedJobsScreen from '../../screens/job/DeletedJobsScreen.jsx';
import JobScreen from '../../screens/job/JobScreen.jsx';
import DeletedPointsScreen from '../../screens/points/DeletedPointsScreen.jsx';
import MeasureAgainScreen from '../../screens/points/MeasureAgainScreen.jsx';
import PointScreen from '../../screens/points/PointScreen.jsx';
import PointsScreen from '../../screens/points/PointsScreen.jsx';
import RulesScreen from '../../screens/survey/RulesScreen.jsx';
import TopoSurveyScreen from '../../screens/survey/TopoSurveyScreen.jsx';

export const surveyRoutes = {
  Job: JobScreen,
  DeletedJobs: DeletedJobsScreen,
  Topo: TopoSurveyScreen,
  Rules: RulesScreen,
  Points: PointsScreen,
  Point: PointScreen,
  DeletedPoints: DeletedPointsScreen,
  MeasureAgain: MeasureAgainScreen,
  CheckShot: CheckShotScreen,
  CheckResult: CheckResultScreen,
  Control: ControlScreen,
  BeforeYouLeave: BeforeYouLeaveScreen,
};
