import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {useForm} from '../../hooks/useForm.js';
import {formatMetres} from '../../utils/format.js';
import {optionalText, typedNumber} from '../../utils/validation.js';
import {Card, ChipGroup, FormModal, ListRow, NumberField, SwitchRow, TextField} from '../index.js';

const SCHEMA = object({
  poleHeightM: typedNumber({min: 0, max: 20}),
  antennaOffsetM: typedNumber({min: -1, max: 1}),
  prefix: optionalText(32),
});

const PoleModal = ({settings: {poleHeightM, antennaOffsetM, prefix}, onChange, onClose}) => {
  const {t} = useTranslation();
  const form = useForm({
    schema: SCHEMA,
    initialValues: {poleHeightM, antennaOffsetM, prefix},
    onSubmit: (values) => {
      onChange(values);
      onClose();
    },
  });
  return (
    <FormModal
      form={form}
      title={t('nmeaImport.pole')}
      submitLabel={t('common.apply')}
      onClose={onClose}>
      <NumberField name="poleHeightM" label={t('nmeaImport.poleHeight')} />
      <NumberField name="antennaOffsetM" label={t('nmeaImport.antennaOffset')} />
      <TextField name="prefix" label={t('nmeaImport.prefix')} autoCapitalize="characters" />
    </FormModal>
  );
};

/** How a receiver's log becomes points. */
const LogChoices = ({settings, onChange}) => {
  const {t} = useTranslation();
  const [editing, setEditing] = useState(false);
  const heights = {
    pole: formatMetres(settings.poleHeightM),
    offset: formatMetres(settings.antennaOffsetM),
  };
  return (
    <>
      <ChipGroup
        label={t('nmeaImport.store')}
        options={[
          {value: false, label: t('nmeaImport.each')},
          {value: true, label: t('nmeaImport.mean')},
        ]}
        value={settings.mean}
        onChange={(mean) => onChange({mean})}
      />
      <Card flush>
        <ListRow
          title={t('nmeaImport.pole')}
          subtitle={t('nmeaImport.poleDetail', heights)}
          onPress={() => setEditing(true)}
        />
        <SwitchRow
          title={t('nmeaImport.fixedOnly')}
          value={settings.fixedOnly}
          onChange={(fixedOnly) => onChange({fixedOnly})}
        />
      </Card>
      {editing ? (
        <PoleModal settings={settings} onChange={onChange} onClose={() => setEditing(false)} />
      ) : null}
    </>
  );
};

export default LogChoices;
