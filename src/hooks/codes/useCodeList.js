import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {readCodeTable, writeCodeTable} from '../../formats/csv/codeTable.js';
import {detectFormat} from '../../formats/detect.js';
import {codeListId, codesOf, withCodes} from '../../survey/codes/codeList.js';
import {Problem} from '../../survey/problem.js';
import {MAX_CODES} from '../../survey/records/codes.js';
import {runInSlices} from '../../survey/slices.js';
import {describeCode} from '../../utils/describeCode.js';
import {useAccess} from '../useAccess.js';
import {useAction} from '../useAction.js';
import {useRecord} from '../useRecords.js';

const MAX_FILE_BYTES = 2 ** 20;

/** A project's code list. A lead starts one; after that its owner may change it too. */
export const useCodeList = (projectId) => {
  const {t} = useTranslation();
  const {codes: service, documents} = useServices();
  const {chooseOrCancel, toastWithUndo} = useDialogs();
  const {isLead, canEdit} = useAccess(projectId);
  const record = useRecord('codeLists', codeListId(projectId));
  const codes = codesOf(record);

  const save = (next) => {
    if (next.length > MAX_CODES) throw new Problem('codeFile.tooMany', {limit: MAX_CODES});
    return service.save(projectId, next);
  };

  const saveWithUndo = async (next, message) => {
    await save(next);
    toastWithUndo(message, () => save(codes));
  };

  const [importFile] = useAction(async () => {
    const file = await documents.pick({maxBytes: MAX_FILE_BYTES});
    if (!file) return;
    if (detectFormat(file.bytes) !== 'csv') throw new Problem('codeFile.noCodes');
    const read = await runInSlices(readCodeTable(file.bytes));
    const count = read.length;
    const next = await chooseOrCancel({
      icon: 'pricetags',
      title: t('codeFile.found', {count}),
      message: t('codeFile.question'),
      choices: [
        {value: withCodes(codes, read), label: t('codeFile.merge')},
        {value: read, label: t('codeFile.replace'), variant: 'danger'},
      ],
    });
    if (next) await saveWithUndo(next, t('codeFile.imported', {count}));
  });

  const [exportFile] = useAction(() => {
    const described = codes.map((entry) => ({...entry, description: describeCode(t, entry)}));
    return documents.share({
      name: 'codes.csv',
      mimeType: 'text/csv',
      bytes: writeCodeTable(described),
    });
  });

  return {
    codes,
    loading: record === undefined,
    editable: record !== undefined && (isLead || canEdit(record)),
    importFile,
    exportFile,
    put: (entry, old) =>
      save(old ? codes.map((each) => (each.code === old.code ? entry : each)) : [...codes, entry]),
    remove: ({code}) =>
      saveWithUndo(
        codes.filter((each) => each.code !== code),
        t('point.deleted', {name: code}),
      ),
  };
};
