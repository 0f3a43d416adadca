import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext.jsx';
import {useAction} from '../../hooks/useAction.js';
import {Button, ChipGroup, SheetModal, Text} from '../index.js';

// Items 2, 3, 4 and 9 of Annex 39. The observations answer the other eight.
const QUESTIONS = ['skyOpen', 'noInterference', 'heightConfirmed', 'reinitialized'];

const AnswersModal = ({point, onClose}) => {
  const {t} = useTranslation();
  const {points} = useServices();
  const [answers, setAnswers] = useState(point.answers ?? {});
  const [handleSave, busy] = useAction(async () => {
    await points.edit(point, {answers});
    onClose();
  });
  const options = [
    {value: true, label: t('control.yes')},
    {value: false, label: t('control.no')},
  ];

  return (
    <SheetModal
      title={t('control.checklist')}
      onClose={onClose}
      footer={<Button title={t('common.save')} busy={busy} onPress={handleSave} />}>
      <Text tone="muted">{t('control.checklistIntro', {name: point.name})}</Text>
      {QUESTIONS.map((question) => (
        <ChipGroup
          key={question}
          label={t(`control.questions.${question}`)}
          options={options}
          value={answers[question]}
          onChange={(answer) => setAnswers({...answers, [question]: answer})}
        />
      ))}
    </SheetModal>
  );
};

export default AnswersModal;
