import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {readStationTable} from '../../formats/alignmentTable/readAlignmentTable.js';
import {decodeText} from '../../formats/text.js';
import {withRows} from '../../survey/roads/editing.js';
import {checkRowCount} from '../../survey/roads/elements.js';
import {roadOf} from '../../survey/roads/road.js';
import {runInSlices} from '../../survey/slices.js';
import {useAction} from '../useAction.js';
import {ALIGNMENT_TABLES} from './alignmentTables.js';
import {useStationStyle} from './useStationStyle.js';

const IMPORTABLE = ['profile', 'crossFalls'];
const MAX_BYTES = 2 ** 20;

/** One `table` of an alignment that is being edited. `onChange` gets the changed alignment. */
export const useAlignmentTable = (table, alignment, onChange) => {
  const {t} = useTranslation();
  const {documents} = useServices();
  const {confirm} = useDialogs();
  const [style] = useStationStyle();
  const {describe, form, hides} = ALIGNMENT_TABLES[table]({t, alignment, style});
  const all = alignment[table];

  const splice = (index, count, ...added) => {
    const rows = all.slice(0, index).concat(added, all.slice(index + count));
    checkRowCount(table, rows.length);
    onChange(withRows(alignment, table, rows));
  };

  const [importRows] = useAction(async () => {
    const file = await documents.pick({maxBytes: MAX_BYTES});
    if (!file) return;
    const rows = await runInSlices(
      readStationTable(decodeText(file.bytes), table, roadOf(alignment), style),
    );
    const question = {
      icon: 'swap-horizontal',
      tone: 'warning',
      title: t('alignment.replaceRows'),
      confirmLabel: t('common.apply'),
    };
    if (all.length === 0 || (await confirm(question))) onChange(withRows(alignment, table, rows));
  });

  return {
    items: all
      .map((row, index) => ({id: String(index), row, index}))
      .filter(({row}) => !hides?.(row)),
    end: {index: all.length},
    describe,
    form,
    /** Replaces the item's row, or inserts one at its index if it has none. */
    put: ({index, row: old}, row) => splice(index, old ? 1 : 0, row),
    remove: ({index}) => splice(index, 1),
    importRows: IMPORTABLE.includes(table) ? importRows : null,
  };
};
