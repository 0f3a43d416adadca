import {useTranslation} from 'react-i18next';
import {isOnGrid} from '../../formats/import/index.js';
import {ENCODINGS} from '../../formats/text.js';
import {SITE_CRS_ID} from '../../survey/crs/index.js';
import {LENGTH_UNITS} from '../../survey/gridFinder.js';
import CrsPicker from '../frames/CrsPicker.jsx';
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
    label: t(`importing.units.${id}`),
  }));
  return (
    <>
      {content && isOnGrid(file) ? (
        <CrsPicker
          allowSite
          label={t('importing.crs')}
          value={settings.crsId ?? SITE_CRS_ID}
          onChange={(id) => change({crsId: id === SITE_CRS_ID ? null : id})}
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
