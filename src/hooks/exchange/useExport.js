import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {useAction} from '../useAction.js';

const EXAMPLES = 6;

const cautionsOf = (t, {leftOut, renamed}) => {
  const examples = renamed.slice(0, EXAMPLES).map(({from, to}) => `${from} → ${to}`);
  return [
    leftOut > 0 && t('exporting.leftOut', {count: leftOut}),
    renamed.length > 0 && t('exporting.renamed', {count: renamed.length}),
    ...examples,
  ].filter(Boolean);
};

/** Gives `send('share' | 'save')`, which makes the job's file and hands it over. */
export const useExport = (jobId, formatId, options) => {
  const {t} = useTranslation();
  const {exports: exporter, documents} = useServices();
  const {confirm, toast, withProgress} = useDialogs();

  const [send] = useAction(async (way) => {
    const {name, bytes, mimeType, ...facts} = await withProgress(t('exporting.working'), (task) =>
      exporter.build(jobId, formatId, {...options, t}, task),
    );
    const message = cautionsOf(t, facts).join('\n');
    const question = {title: t('exporting.check'), confirmLabel: t('exporting.title'), message};
    if (message && !(await confirm({...question, tone: 'warning', icon: 'warning'}))) return;
    const saved = await documents[way]({name, bytes, mimeType});
    if (way === 'save' && saved) toast(t('exporting.saved', {count: facts.count}));
  });
  return send;
};
