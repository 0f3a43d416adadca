import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDialogs} from '../context/DialogContext.jsx';

/** Returns a function that asks whether typed work may be thrown away. */
export const useDiscardQuestion = () => {
  const {t} = useTranslation();
  const {confirm} = useDialogs();
  return () =>
    confirm({
      tone: 'danger',
      icon: 'create',
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('form.discard'),
      cancelLabel: t('form.keepEditing'),
    });
};

/** While `unsaved`, leaving the screen by any route asks first. */
export const useDiscardGuard = (unsaved) => {
  const navigation = useNavigation();
  const mayDiscard = useDiscardQuestion();
  usePreventRemove(unsaved, async ({data}) => {
    if (await mayDiscard()) navigation.dispatch(data.action);
  });
};
