export {recalculateProject} from './recalculateProject.js';
