import {createQualityService} from './qualityService.js';
import {createReportService} from './reportService.js';

export const reportServices = {quality: createQualityService, reports: createReportService};
