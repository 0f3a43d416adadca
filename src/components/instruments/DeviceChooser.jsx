import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useBluetooth} from '../../hooks/instruments/useBluetooth.js';
import {useNearbyDevices} from '../../hooks/instruments/useNearbyDevices.js';
import {Card, ErrorBanner, ListRow, Section, Skeleton} from '../index.js';
import BluetoothNotice from './BluetoothNotice.jsx';
import NetworkDeviceModal from './NetworkDeviceModal.jsx';

const DeviceRows = ({devices, takenId, onChoose}) =>
  devices
    .filter(({id}) => id !== takenId)
    .map((device) => (
      <ListRow
        key={device.id}
        icon="bluetooth"
        title={device.name}
        onPress={() => onChoose(device)}
      />
    ));

const NearbyDevices = (rows) => {
  const {t} = useTranslation();
  const {devices, scanning, scan} = useNearbyDevices();
  const foundNone = devices?.length === 0 && !scanning;
  return (
    <>
      <DeviceRows devices={devices ?? []} {...rows} />
      <ListRow
        icon="search"
        tone="info"
        title={t(scanning ? 'link.scanning' : 'link.scan')}
        subtitle={t(foundNone ? 'link.noneNearby' : 'link.scanHint')}
        onPress={scanning ? undefined : scan}
      />
    </>
  );
};

const PairedDevices = ({bluetooth, ...rows}) => {
  const {t} = useTranslation();
  const {access, paired, error, perform, refetch} = bluetooth;
  if (error) return <ErrorBanner error={error} onRetry={refetch} />;
  if (!access) return <Skeleton rows={2} />;
  if (access !== 'ready') return <BluetoothNotice access={access} onRemedy={perform} />;
  return (
    <Section title={t('link.paired')}>
      <Card flush>
        <DeviceRows devices={paired} {...rows} />
        <ListRow
          icon="add"
          tone="info"
          title={t('link.pair')}
          subtitle={t(paired.length > 0 ? 'link.pairHint' : 'link.nonePaired')}
          onPress={() => perform('openPairing')}
        />
      </Card>
    </Section>
  );
};

/** Every way to reach an instrument. `takenId` is the device that the other link is using. */
const DeviceChooser = ({kind, ...rows}) => {
  const {t} = useTranslation();
  const bluetooth = useBluetooth();
  const [typing, setTyping] = useState(false);
  return (
    <>
      <PairedDevices bluetooth={bluetooth} {...rows} />
      <Section title={t('link.otherWays')}>
        <Card flush>
          {bluetooth.access === 'ready' ? <NearbyDevices {...rows} /> : null}
          <ListRow
            icon="wifi"
            tone="info"
            title={t('link.transport.tcp')}
            subtitle={t('link.tcpHint')}
            onPress={() => setTyping(true)}
          />
        </Card>
      </Section>
      {typing ? (
        <NetworkDeviceModal kind={kind} onChoose={rows.onChoose} onClose={() => setTyping(false)} />
      ) : null}
    </>
  );
};

export default DeviceChooser;
