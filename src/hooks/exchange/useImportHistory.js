import {useEffect, useState} from 'react';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';

/** The imports into a job that can be undone, newest first. */
export const useImportHistory = (jobId) => {
  const {imports} = useServices();
  const {showError} = useDialogs();
  const [entries, setEntries] = useState([]);
  useEffect(() => {
    const load = () => imports.history(jobId).then(setEntries, showError);
    load();
    return imports.subscribe(load);
  }, [imports, jobId, showError]);
  return entries;
};
