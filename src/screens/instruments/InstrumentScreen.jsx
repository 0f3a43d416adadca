import {useTranslation} from 'react-i18next';
import {Button, ChipGroup, Screen} from '../../components/index.js';
import DeviceChooser from '../../components/instruments/DeviceChooser.jsx';
import LinkCard from '../../components/instruments/LinkCard.jsx';
import ReceiverDetails from '../../components/instruments/ReceiverDetails.jsx';
import TotalStationSettings from '../../components/totalStation/TotalStationSettings.jsx';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {useActiveInstrument, useLinkState} from '../../hooks/instruments/useInstruments.js';

const KIND_ICONS = {gnss: 'navigate', ts: 'telescope'};

const InstrumentScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {instruments, receiver} = useServices();
  const {showError} = useDialogs();
  const kind = useActiveInstrument();
  const {status, device} = useLinkState(kind);
  const other = useLinkState(kind === 'gnss' ? 'ts' : 'gnss');
  const link = instruments[kind];

  const kinds = Object.entries(KIND_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`link.kind.${value}`),
  }));

  const handleChoose = async (chosen) => {
    await link.connect(chosen);
    const isNew = kind === 'gnss' && !receiver.state.getState().confirmed;
    if (isNew && navigation.isFocused()) navigation.navigate('ReceiverProfile');
  };

  const footer = device && (
    <Button
      variant="secondary"
      title={t(status === 'connecting' ? 'common.cancel' : 'link.disconnect')}
      onPress={() => link.disconnect().catch(showError)}
    />
  );

  return (
    <Screen title={t('link.title')} footer={footer}>
      <ChipGroup
        hideLabel
        label={t('link.type')}
        options={kinds}
        value={kind}
        onChange={(next) => instruments.setActive(next).catch(showError)}
      />
      {device ? (
        <LinkCard status={status} device={device} />
      ) : (
        <DeviceChooser
          kind={kind}
          takenId={other.device?.id}
          onChoose={(chosen) => handleChoose(chosen).catch(showError)}
        />
      )}
      {kind === 'gnss' && device && status !== 'connecting' ? (
        <ReceiverDetails connected={status === 'connected'} />
      ) : null}
      {kind === 'ts' ? <TotalStationSettings /> : null}
    </Screen>
  );
};

export default InstrumentScreen;
