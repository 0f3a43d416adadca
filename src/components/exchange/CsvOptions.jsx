import {useTranslation} from 'react-i18next';
import {CSV_COLUMNS} from '../../formats/export/csv.js';
import {toggled} from '../../utils/options.js';
import {Card, Chip, Row, Section, SwitchRow} from '../index.js';
import AxisOrder from './AxisOrder.jsx';

const CsvOptions = ({options, onChange}) => {
  const {t} = useTranslation();
  const {columns, eastFirst, header} = options;
  return (
    <>
      <Section title={t('exporting.columns')}>
        <Row wrap>
          {CSV_COLUMNS.map((column) => (
            <Chip
              key={column}
              label={t(`column.${column}`)}
              icon={columns.includes(column) ? 'checkmark' : undefined}
              selected={columns.includes(column)}
              onPress={() => onChange({columns: toggled(columns, column)})}
            />
          ))}
        </Row>
      </Section>
      <AxisOrder value={eastFirst} onChange={(value) => onChange({eastFirst: value})} />
      <Card flush>
        <SwitchRow
          title={t('exporting.header')}
          subtitle={t('exporting.headerDetail')}
          value={header}
          onChange={(value) => onChange({header: value})}
        />
      </Card>
    </>
  );
};

export default CsvOptions;
