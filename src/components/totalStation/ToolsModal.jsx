import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePreference} from '../../hooks/usePreference.js';
import {ListRow, SheetModal, SwitchRow} from '../index.js';
import BacksightCheckModal from './BacksightCheckModal.jsx';
import InstrumentOptions from './InstrumentOptions.jsx';

const ToolsModal = ({setup, station, onClose}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [checking, setChecking] = useState(false);
  const [fromPole, setFromPole] = usePreference('tsViewFromPole', false);
  const openRoute = (name) => () => {
    onClose();
    navigation.navigate(name);
  };

  if (checking) return <BacksightCheckModal setup={setup} station={station} onClose={onClose} />;
  return (
    <SheetModal flush title={t('ts.title')} onClose={onClose}>
      <ListRow
        icon="checkmark-done"
        title={t('setup.checkBacksight')}
        onPress={() => setChecking(true)}
      />
      <ListRow icon="compass" title={t('setup.title')} onPress={openRoute('StationSetup')} />
      <InstrumentOptions />
      <SwitchRow icon="walk" title={t('ts.fromPole')} value={fromPole} onChange={setFromPole} />
      <ListRow icon="bluetooth" title={t('ts.connection')} onPress={openRoute('Instrument')} />
    </SheetModal>
  );
};

export default ToolsModal;
