import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../context/LanguageContext.jsx';
import {useTotalStation} from '../../hooks/totalStation/useTotalStation.js';
import {formatAgo} from '../../utils/dates.js';
import {Button, SheetModal, Text} from '../index.js';
import ConfirmReadingModal from './ConfirmReadingModal.jsx';
import KeyedReadingModal from './KeyedReadingModal.jsx';

const PauseModal = ({kind, name, since, answer, cancel}) => {
  const {t} = useTranslation();
  const language = useLanguage();
  return (
    <SheetModal
      title={t(`ts.${kind}.title`)}
      onClose={cancel}
      footer={<Button title={t(`ts.${kind}.proceed`)} onPress={answer} />}>
      <Text>{t(`ts.${kind}.message`, {name, ago: since && formatAgo(since, language)})}</Text>
    </SheetModal>
  );
};

const MODALS = {keyed: KeyedReadingModal, confirm: ConfirmReadingModal};

/** Whatever a reading needs from the user. Every screen that takes readings mounts one. */
const TotalStationPrompts = () => {
  const {prompt} = useTotalStation('prompt');
  const isFocused = useIsFocused();
  if (!prompt || !isFocused) return null;
  const Prompt = MODALS[prompt.kind] ?? PauseModal;
  return <Prompt key={String(prompt.isSecond)} {...prompt} />;
};

export default TotalStationPrompts;
