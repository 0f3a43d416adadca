import {useTranslation} from 'react-i18next';
import {withColumn} from '../../formats/csv/pointLayout.js';
import {joinParts} from '../../utils/format.js';
import {ChipGroup, Row, Section, Select} from '../index.js';
import AxisOrder from './AxisOrder.jsx';

const GRID_ROLES = [
  ['n', 'e'],
  ['name', 'elev'],
  ['code', 'note'],
];
const GEOGRAPHIC_ROLES = [['lat', 'lon'], ['elev', 'h'], ['name', 'code'], ['note']];

/** Says which column of a table holds what. */
const ColumnChoices = ({table, settings, onChange}) => {
  const {t} = useTranslation();
  // The grid finder swaps the axes after the columns are read; here that shows as other columns.
  const read = settings.layout;
  const layout = settings.swapped ? withColumn(read, 'n', read.columns.e) : read;
  const {columns, geographic, titles, width, firstRow} = layout;
  const setLayout = (next) => onChange({layout: next, swapped: false});

  const examples = table.rows.slice(firstRow, firstRow + 2);
  const options = Array.from({length: width}, (_, column) => ({
    value: column,
    label: titles?.[column] || t('importing.column', {number: column + 1}),
    detail: joinParts(...examples.map(({cells}) => cells[column]?.slice(0, 40))),
  })).concat({value: null, label: t('importing.noColumn')});
  const eastFirst = columns.e < columns.n;

  return (
    <>
      {geographic ? (
        <ChipGroup
          label={t('importing.angles')}
          options={[
            {value: false, label: t('importing.decimalDegrees')},
            {value: true, label: 'DD.MMSS'},
          ]}
          value={Boolean(layout.packed)}
          onChange={(packed) => setLayout({...layout, packed})}
        />
      ) : (
        <AxisOrder
          hint={layout.axesNamed ? undefined : t('axisOrder.hint')}
          value={eastFirst}
          onChange={(value) => value !== eastFirst && onChange({swapped: !settings.swapped})}
        />
      )}
      <Section title={t('importing.columns')}>
        <ChipGroup
          hideLabel
          label={t('importing.coordinates')}
          options={[
            {value: false, label: t('importing.grid')},
            {value: true, label: t('importing.geographic')},
          ]}
          value={geographic}
          onChange={(value) => setLayout({...layout, geographic: value})}
        />
        {(geographic ? GEOGRAPHIC_ROLES : GRID_ROLES).map((roles) => (
          <Row equal key={roles[0]}>
            {roles.map((role) => (
              <Select
                compact
                key={role}
                label={t(`column.${role}`)}
                options={options}
                value={columns[role] ?? null}
                onChange={(column) => setLayout(withColumn(layout, role, column))}
              />
            ))}
          </Row>
        ))}
      </Section>
    </>
  );
};

export default ColumnChoices;
