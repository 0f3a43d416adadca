import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {mixed, object, string} from 'yup';
import {useForm} from '../../hooks/useForm.js';
import {PAIR_MODES} from '../../survey/localization/fit.js';
import {canBeMeasuredSide, makePair} from '../../survey/localization/pairs.js';
import {optionsOf} from '../../utils/options.js';
import {message, REQUIRED} from '../../utils/validation.js';
import {Button, ChipGroup, Field, FormModal} from '../index.js';
import KeyedPointModal from '../points/KeyedPointModal.jsx';
import PointPicker from '../points/PointPicker.jsx';

const SCHEMA = object({
  known: mixed().required(REQUIRED),
  measured: mixed()
    .required(REQUIRED)
    .test(
      'other',
      message('localization.samePoint'),
      (measured, {parent}) => !measured || measured.id !== parent.known?.id,
    ),
  mode: string(),
});

/** Pairs a known point with one that was measured earlier. */
const PairModal = ({onAdd, onClose}) => {
  const {t} = useTranslation();
  const [keying, setKeying] = useState(false);
  const form = useForm({
    schema: SCHEMA,
    initialValues: {known: null, measured: null, mode: 'both'},
    onSubmit: async ({known, measured, mode}) => {
      await onAdd([makePair(known, measured, mode)]);
      onClose();
    },
  });
  const modes = optionsOf(t, 'localization.mode', PAIR_MODES);
  return (
    <FormModal
      form={form}
      title={t('localization.addPair')}
      submitLabel={t('common.add')}
      onClose={onClose}>
      <Field
        as={PointPicker}
        name="known"
        icon="triangle-outline"
        label={t('localization.known')}
      />
      <Button
        variant="ghost"
        icon="keypad"
        title={t('localization.keyKnown')}
        onPress={() => setKeying(true)}
      />
      <Field
        as={PointPicker}
        name="measured"
        icon="locate"
        label={t('localization.measured')}
        filter={canBeMeasuredSide}
      />
      <Field as={ChipGroup} name="mode" label={t('localization.useFor')} options={modes} />
      {keying ? (
        <KeyedPointModal
          initial={{name: ''}}
          onStored={(point) => form.setFieldValue('known', point)}
          onClose={() => setKeying(false)}
        />
      ) : null}
    </FormModal>
  );
};

export default PairModal;
