import {useNavigation} from '@react-navigation/native';
import {useServices} from '../../context/ServicesContext.jsx';
import {isAlignmentTable} from '../../formats/alignmentTable/readAlignmentTable.js';
import {ARCHIVE_EXTENSION, MAX_ARCHIVE_BYTES} from '../../formats/archive/writeArchive.js';
import {detectFormat} from '../../formats/detect.js';
import {holdsPoints} from '../../formats/import/index.js';
import {decodeText} from '../../formats/text.js';
import {Problem} from '../../survey/problem.js';
import {useAction} from '../useAction.js';

const REFERENCE_KINDS = ['dxf', 'csv', 'raw'];

/** A job's own raw export holds every sentence, and so may be larger than other files. */
const maxBytesByExtension = {[ARCHIVE_EXTENSION]: MAX_ARCHIVE_BYTES};

const kindOf = (bytes) => {
  const kind = detectFormat(bytes);
  const isTable = kind === 'csv' && isAlignmentTable(decodeText(bytes.subarray(0, 16384)));
  return isTable || kind === 'landxml' ? 'alignment' : kind;
};

const routeFor = (kind, asReference) => {
  if (asReference && !REFERENCE_KINDS.includes(kind)) throw new Problem('reference.wrongKind');
  if (kind === 'dxf') return 'DrawingImport';
  if (kind === 'alignment') return 'AlignmentImport';
  if (holdsPoints(kind)) return 'PointImport';
  if (kind === 'geoid') return 'Geoids';
  throw new Problem('fileKind.corrections');
};

/**
 * Gives `[open, busy]`. It picks a file and goes to the screen that reads its kind: for the open
 * job of `projectId` or, `asReference`, for that project as a whole.
 */
export const useOpenFile = (projectId, {asReference = false} = {}) => {
  const {documents} = useServices();
  const navigation = useNavigation();
  return useAction(async () => {
    const file = await documents.pick({maxBytesByExtension});
    if (!file) return;
    const kind = kindOf(file.bytes);
    const route = routeFor(kind, asReference);
    documents.state.setState({picked: {...file, kind}});
    if (kind === 'geoid') navigation.navigate(route, {projectId, picked: true});
    else navigation.navigate(route, asReference ? {projectId} : {});
  });
};
