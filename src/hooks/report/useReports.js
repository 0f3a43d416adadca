import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useLanguage} from '../../context/LanguageContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {totalOf} from '../../survey/numbers.js';
import {reportSizeProblem} from '../../survey/quality/reportSize.js';
import {useAction} from '../useAction.js';
import {usePreference} from '../usePreference.js';
import {useRecords} from '../useRecords.js';
import {useStoreQuery} from '../useStoreQuery.js';

/** The project's jobs, and those that the next report is of: all with points until the user picks. */
const useChosenJobs = (projectId, initialIds) => {
  const {reports} = useServices();
  const jobs = useStoreQuery(['reportJobs', projectId], () => reports.listJobs(projectId));
  const [pickedIds, pick] = useState(initialIds);
  const chosen =
    jobs?.filter(({id, pointCount}) => pickedIds?.includes(id) ?? pointCount > 0) ?? [];
  const pointCount = totalOf(chosen, (job) => job.pointCount);
  const problem = reportSizeProblem({jobCount: chosen.length, pointCount});
  return {jobs, jobIds: chosen.map(({id}) => id), pick, pointCount, problem};
};

/** A project's reports, newest first, and the making of the next. With `start` it begins at once. */
export const useReports = ({projectId, jobIds, start}) => {
  const {t} = useTranslation();
  const {reports} = useServices();
  const {withProgress} = useDialogs();
  const {records, loaded} = useRecords('reports', projectId);
  const choice = useChosenJobs(projectId, jobIds);
  const [language, setLanguage] = usePreference('reportLanguage', useLanguage());
  const [stationStyle] = usePreference('stationStyle', null);

  const request = async (report) => {
    await withProgress(t('sync.sendingFirst'), (task) => reports.sendWork(projectId, task));
    await reports.generate(report, stationStyle);
  };
  const [generate, busy] = useAction(() => request({projectId, jobIds: choice.jobIds, language}));
  const [retry] = useAction(request);

  const startNow = useEffectEvent(() => {
    if (!choice.problem) generate();
  });
  const knowsJobs = Boolean(choice.jobs);
  useEffect(() => {
    if (start && knowsJobs) startNow();
  }, [start, knowsJobs]);

  return {
    reports: [...records].reverse(),
    loaded: loaded && knowsJobs,
    choice: {...choice, language, setLanguage},
    busy,
    generate,
    retry,
  };
};
