import {useTranslation} from 'react-i18next';
import {usePegForm} from '../../hooks/roads/usePegForm.js';
import {optionsOf} from '../../utils/options.js';
import {Card, Field, FormModal, NumberField, Row, Select, SwitchRow} from '../index.js';
import StationField from './StationField.jsx';

const ORDERS = ['along', 'back', 'across'];

const PegModal = ({peg, onClose}) => {
  const {t} = useTranslation();
  const form = usePegForm(peg, onClose);
  const staking = 'offset' in form.values;
  return (
    <FormModal
      form={form}
      title={t('road.setStation')}
      submitLabel={t('common.apply')}
      onClose={onClose}>
      <StationField name="station" label={t('coordinate.station')} />
      <Row equal>
        {staking ? (
          <NumberField
            name="offset"
            label={t('coordinate.offset')}
            hint={t('road.offsetHint')}
            unit="m"
          />
        ) : null}
        <NumberField name="intervalM" label={t('road.interval')} unit="m" />
      </Row>
      <Card flush>
        <Field
          as={SwitchRow}
          name="withKeyPoints"
          title={t('road.withKeyPoints')}
          subtitle={t('road.withKeyPointsDetail')}
        />
      </Card>
      {staking ? (
        <Field
          as={Select}
          name="order"
          label={t('road.order')}
          options={optionsOf(t, 'road.orders', ORDERS)}
        />
      ) : null}
    </FormModal>
  );
};

export default PegModal;
