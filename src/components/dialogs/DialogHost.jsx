import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useStore} from 'zustand';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useTheme} from '../../context/ThemeContext.jsx';
import Button from '../Button.jsx';
import Input from '../Input.jsx';
import ProgressBar from '../ProgressBar.jsx';
import Row from '../Row.jsx';
import Stack from '../Stack.jsx';
import DialogModal from './DialogModal.jsx';
import Toast from './Toast.jsx';

const Question = ({question}) => {
  const {choices, answer, input, dismissible = true, icon = 'help-circle', ...dialog} = question;
  const [text, setText] = useState(input?.initialText);
  const buttons = choices.map(({value, submits, label, variant}) => (
    <Button
      key={label}
      title={label}
      variant={variant}
      disabled={submits && !text.trim()}
      onPress={() => answer(submits ? text.trim() : value)}
    />
  ));
  return (
    <DialogModal icon={icon} onDismiss={() => dismissible && answer(null)} {...dialog}>
      {input ? (
        <Input
          label={input.label}
          maxLength={input.maxLength}
          value={text}
          onChangeText={setText}
        />
      ) : null}
      {buttons.length === 2 ? <Row equal>{buttons}</Row> : <Stack gap="sm">{buttons}</Stack>}
    </DialogModal>
  );
};

const Task = ({title, cancel, progress}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <DialogModal icon="hourglass" title={title} onDismiss={cancel}>
      {progress == null ? (
        <ActivityIndicator aria-label={title} color={colors.primary} />
      ) : (
        <ProgressBar label={title} progress={progress} />
      )}
      {cancel ? <Button variant="secondary" title={t('common.cancel')} onPress={cancel} /> : null}
    </DialogModal>
  );
};

const DialogHost = () => {
  const {state} = useDialogs();
  const {questions, task, progress, toast} = useStore(state);
  const handleToastDone = useCallback(() => state.setState({toast: null}), [state]);
  return (
    <>
      {toast ? <Toast toast={toast} onDone={handleToastDone} /> : null}
      {task ? <Task {...task} progress={progress} /> : null}
      {questions.length > 0 ? <Question key={questions[0].id} question={questions[0]} /> : null}
    </>
  );
};

export default DialogHost;
