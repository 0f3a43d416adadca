import AdminScreen from '../../screens/account/AdminScreen.jsx';
import DeleteAccountScreen from '../../screens/account/DeleteAccountScreen.jsx';
import ResetPasswordScreen from '../../screens/account/ResetPasswordScreen.jsx';
import SignUpScreen from '../../screens/account/SignUpScreen.jsx';
import WelcomeScreen from '../../screens/account/WelcomeScreen.jsx';
import LocalJobsScreen from '../../screens/job/LocalJobsScreen.jsx';
import ProjectScreen from '../../screens/projects/ProjectScreen.jsx';
import ProjectsScreen from '../../screens/projects/ProjectsScreen.jsx';
import AboutScreen from '../../screens/settings/AboutScreen.jsx';
import HelpScreen from '../../screens/settings/HelpScreen.jsx';
import LicencesScreen from '../../screens/settings/LicencesScreen.jsx';
import SettingsScreen from '../../screens/settings/SettingsScreen.jsx';

export const signedOutRoutes = {
  SignIn: WelcomeScreen,
  SignUp: SignUpScreen,
  ResetPassword: ResetPasswordScreen,
};

export const teamRoutes = {
  Projects: ProjectsScreen,
  Project: ProjectScreen,
  LocalJobs: LocalJobsScreen,
  Settings: SettingsScreen,
  Admin: AdminScreen,
  DeleteAccount: DeleteAccountScreen,
  Help: HelpScreen,
  About: AboutScreen,
  Licences: LicencesScreen,
};
