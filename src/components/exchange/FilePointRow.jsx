import {useTranslation} from 'react-i18next';
import {formatDegrees, formatMetres, joinParts} from '../../utils/format.js';
import {ListRow} from '../index.js';

const FORMATS = {lat: formatDegrees, lon: formatDegrees};

const figuresOf = ({n, elev, h}) => [
  ...(n == null ? ['lat', 'lon'] : ['n', 'e']),
  elev == null && h != null ? 'h' : 'elev',
];

/** A point as a file gives it, on a grid or in degrees. */
const FilePointRow = ({point}) => {
  const {t} = useTranslation();
  const describe = (figure) =>
    `${t(`coordinate.${figure}`)}\u00a0${(FORMATS[figure] ?? formatMetres)(point[figure])}`;
  return (
    <ListRow
      title={joinParts(point.name, point.code)}
      subtitle={joinParts(...figuresOf(point).map(describe))}
    />
  );
};

export default FilePointRow;
