import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useLanguage} from '../../context/LanguageContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';

/** Returns `say(text)`, in the app's language. */
export const useSpeech = () => {
  const {t} = useTranslation();
  const {prompts} = useServices();
  const {inform, showError} = useDialogs();
  const language = useLanguage();
  const explain = () =>
    inform({
      icon: 'volume-mute',
      tone: 'warning',
      title: t('guidance.speech'),
      message: t('guidance.speechFailed'),
    });
  return (text) => prompts.say(text, language).then((spoke) => spoke || explain(), showError);
};
