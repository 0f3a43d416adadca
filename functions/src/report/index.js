export {generateReport} from './generateReport.js';
