import {useTranslation} from 'react-i18next';
import {isOnGrid} from '../../formats/import/index.js';
import {ENCODINGS} from '../../formats/text.js';
import {LENGTH_UNITS} from '../../survey/gridFinder.js';
import SourceCrsPicker from '../frames/SourceCrsPicker.jsx';
import {Row, Select} from '../index.js';
import ColumnChoices from './ColumnChoices.jsx';
import LogChoices from './LogChoices.jsx';

/** What the user can say about a file of points, according to its kind. */
const FileChoices = ({file}) => {
  const {t} = useTranslation();
  const {kind, content, settings, change} = file;
  if (kind === 'tribrach' || !settings.encoding) return null;
  if (kind === 'nmea') return <LogChoices settings={settings} onChange={change} />;

  const isTable = kind === 'csv' && Boolean(content);
  const units = Object.entries(LENGTH_UNITS).map(([id, value]) => ({
    value,
    label: t(`drawings.unit.${id}`),
  }));
  return (
    <>
      {content && isOnGrid(file) ? (
        <SourceCrsPicker
          label={t('importing.crs')}
          value={settings.crsId}
          onChange={(crsId) => change({crsId})}
        />
      ) : null}
      {isTable ? <ColumnChoices table={content} settings={settings} onChange={change} /> : null}
      <Row equal>
        {isTable ? (
          <Select
            label={t('importing.unit')}
            options={units}
            value={String(settings.metresPerUnit)}
            onChange={(metresPerUnit) => change({metresPerUnit})}
          />
        ) : null}
        <Select
          label={t('importing.encoding')}
          options={ENCODINGS.map((value) => ({
            value,
            label: t(`importing.encodings.${value}`, value),
          }))}
          value={settings.encoding}
          onChange={(encoding) => change({encoding})}
        />
      </Row>
    </>
  );
};

export default FileChoices;
