import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {useServices} from '../../context/ServicesContext.jsx';
import {useForm} from '../../hooks/useForm.js';
import {ChipGroup, Field, FormModal, Text} from '../index.js';

// Items 2, 3, 4 and 9 of Annex 39. The observations answer the other eight.
const QUESTIONS = ['skyOpen', 'noInterference', 'heightConfirmed', 'reinitialized'];

const AnswersModal = ({point, onClose}) => {
  const {t} = useTranslation();
  const {points} = useServices();
  const form = useForm({
    schema: object(),
    initialValues: point.answers ?? {},
    onSubmit: async (answers) => {
      await points.edit(point, {answers});
      onClose();
    },
  });
  const options = [
    {value: true, label: t('control.yes')},
    {value: false, label: t('control.no')},
  ];

  return (
    <FormModal form={form} title={t('control.checklist')} onClose={onClose}>
      <Text tone="muted">{t('control.checklistIntro', {name: point.name})}</Text>
      {QUESTIONS.map((name) => (
        <Field
          key={name}
          as={ChipGroup}
          name={name}
          label={t(`control.questions.${name}`)}
          options={options}
        />
      ))}
    </FormModal>
  );
};

export default AnswersModal;
