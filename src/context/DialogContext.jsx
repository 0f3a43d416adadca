import {createContext, useContext, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {createStore} from 'zustand/vanilla';
import {isCancellation} from '../survey/problem.js';
import {describeError} from '../utils/describeError.js';

const DialogContext = createContext(null);

let asked = 0;

const createDialogs = (state, t) => {
  /**
   * Asks with `choices: [{value, label, variant}]`. Resolves to a value, or null if dismissed with
   * Back. Where that would lose work, pass `dismissible: false`.
   */
  const choose = (question) =>
    new Promise((resolve) => {
      const entry = {
        ...question,
        id: (asked += 1),
        answer: (value) => {
          state.setState(({questions}) => ({questions: questions.filter((q) => q !== entry)}));
          resolve(value);
        },
      };
      state.setState(({questions}) => ({questions: [...questions, entry]}));
    });

  const confirm = async ({confirmLabel, cancelLabel = t('common.cancel'), ...question}) => {
    const variant = question.tone === 'danger' ? 'danger' : 'primary';
    const choices = [
      {value: false, label: cancelLabel, variant: 'secondary'},
      {value: true, label: confirmLabel, variant},
    ];
    return (await choose({...question, choices})) === true;
  };

  const confirmDelete = (question) =>
    confirm({tone: 'danger', icon: 'trash', confirmLabel: t('common.delete'), ...question});

  /** `choose`, with Cancel as a last choice that resolves to null. */
  const chooseOrCancel = ({choices, ...question}) => {
    const cancel = {value: null, label: t('common.cancel'), variant: 'secondary'};
    return choose({...question, choices: [...choices, cancel]});
  };

  /** Asks for one line of text. Resolves to it, trimmed and not empty, or to null. */
  const prompt = ({confirmLabel, label, initialText = '', maxLength, ...question}) =>
    choose({
      icon: 'create',
      ...question,
      input: {label, initialText, maxLength},
      choices: [
        {value: null, label: t('common.cancel'), variant: 'secondary'},
        {submits: true, label: confirmLabel},
      ],
    });

  const inform = (notice) => choose({...notice, choices: [{value: true, label: t('common.ok')}]});

  const showError = async (error, title = t('common.errorTitle')) => {
    if (isCancellation(error)) return;
    await inform({title, message: describeError(t, error), tone: 'danger', icon: 'alert-circle'});
  };

  /** Runs `work({signal, onProgress})` behind a progress dialog and passes on its outcome. */
  const withProgress = async (title, work, {cancellable = true} = {}) => {
    const controller = new AbortController();
    const cancel = cancellable ? () => controller.abort() : null;
    state.setState({task: {title, cancel}, progress: null});
    try {
      return await work({
        signal: controller.signal,
        onProgress: (progress) => state.setState({progress}),
      });
    } finally {
      state.setState({task: null});
    }
  };

  /** A success that fades by itself. */
  const toast = (message) => state.setState({toast: {message}});

  const toastWithUndo = (message, undo, label = t('common.undo')) => {
    const onPress = async () => {
      try {
        await undo();
      } catch (error) {
        showError(error);
      }
    };
    state.setState({toast: {message, action: {label, onPress}}});
  };

  return {
    state,
    choose,
    chooseOrCancel,
    confirm,
    confirmDelete,
    prompt,
    inform,
    showError,
    withProgress,
    toast,
    toastWithUndo,
  };
};

export const DialogProvider = ({children}) => {
  const {t} = useTranslation();
  const [state] = useState(() =>
    createStore(() => ({questions: [], task: null, progress: null, toast: null})),
  );
  const dialogs = useMemo(() => createDialogs(state, t), [state, t]);
  return <DialogContext value={dialogs}>{children}</DialogContext>;
};

export const useDialogs = () => useContext(DialogContext);
