import CodeListScreen from '../../screens/codes/CodeListScreen.jsx';

export const codeRoutes = {CodeList: CodeListScreen};
