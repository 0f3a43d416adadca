import {useTranslation} from 'react-i18next';
import {boolean, object} from 'yup';
import {useForm} from '../../hooks/useForm.js';
import {usePreference} from '../../hooks/usePreference.js';
import {message, requiredText} from '../../utils/validation.js';
import {ChipGroup, Field, FormModal, TextField} from '../index.js';

const wordsOf = (text) =>
  text
    .toUpperCase()
    .split(/[\s,;]+/)
    .filter(Boolean);

const SCHEMA = object({
  codes: requiredText(120)
    .test('several', message('cycle.tooFew'), (text) => wordsOf(text).length > 1)
    .test(
      'distinct',
      message('cycle.repeated'),
      (text) => new Set(wordsOf(text)).size === wordsOf(text).length,
    ),
  zigzag: boolean(),
});

const FIRST_USE = {codes: 'EP CL EP2', zigzag: true};

const CycleModal = ({onStart, onClose}) => {
  const {t} = useTranslation();
  const [initialValues, remember] = usePreference('cycle', FIRST_USE);
  const form = useForm({
    schema: SCHEMA,
    initialValues,
    onSubmit: (values) => {
      remember(values);
      onStart({codes: wordsOf(values.codes), zigzag: values.zigzag, step: 0});
      onClose();
    },
  });

  return (
    <FormModal
      form={form}
      title={t('cycle.title')}
      submitLabel={t('cycle.begin')}
      onClose={onClose}>
      <TextField
        name="codes"
        label={t('cycle.codes')}
        hint={t('cycle.codesHint')}
        autoCapitalize="characters"
      />
      <Field
        as={ChipGroup}
        name="zigzag"
        label={t('cycle.pattern')}
        options={[
          {value: true, label: t('cycle.zigzag')},
          {value: false, label: t('cycle.sameSide')},
        ]}
      />
    </FormModal>
  );
};

export default CycleModal;
