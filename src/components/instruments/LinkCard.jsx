import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useServices} from '../../context/ServicesContext.jsx';
import {useBluetooth} from '../../hooks/instruments/useBluetooth.js';
import {Banner, Card, ListRow, Pill} from '../index.js';
import BluetoothNotice from './BluetoothNotice.jsx';
import {STATUS_TONES, TRANSPORT_ICONS} from './looks.js';

const ReconnectingHelp = ({device}) => {
  const {t} = useTranslation();
  const {access = 'ready', perform} = useBluetooth();
  if (device.transport !== 'tcp' && access !== 'ready') {
    return <BluetoothNotice access={access} onRemedy={perform} />;
  }
  return <Banner flush tone="warning" message={t('link.reconnectingHelp')} />;
};

const LinkCard = ({status, device}) => {
  const {t} = useTranslation();
  const {refused} = useStore(useServices().background.state);
  const tone = STATUS_TONES[status];
  return (
    <Card flush>
      <ListRow
        icon={TRANSPORT_ICONS[device.transport]}
        tone={tone}
        title={device.name}
        subtitle={t(`link.transport.${device.transport}`)}
        trailing={<Pill tone={tone} label={t(`link.status.${status}`)} />}
      />
      {status === 'reconnecting' ? <ReconnectingHelp device={device} /> : null}
      {refused ? <Banner flush tone="warning" message={t('link.noBackground')} /> : null}
    </Card>
  );
};

export default LinkCard;
