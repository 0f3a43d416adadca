import {useSyncExternalStore} from 'react';
import {bluetoothAccess, setBluetoothAccess} from '../standIns/bluetooth.js';
import {isOffline, setOffline} from '../standIns/network.js';
import Choice from './Choice.jsx';
import Toggle from './Toggle.jsx';

const ACCESS = Object.entries({
  ready: 'Bluetooth on',
  off: 'Off',
  denied: 'Denied',
  blocked: 'Blocked',
});

const watchStorage = (onChange) => {
  addEventListener('storage', onChange);
  return () => removeEventListener('storage', onChange);
};

const PhonePanel = ({onRestart}) => {
  const offline = useSyncExternalStore(watchStorage, isOffline);
  const access = useSyncExternalStore(watchStorage, bluetoothAccess);
  return (
    <fieldset>
      <legend>Phone</legend>
      <Toggle label="Airplane mode" value={offline} onChange={setOffline} />
      <Choice label="Bluetooth" options={ACCESS} value={access} onChange={setBluetoothAccess} />
      <button onClick={onRestart}>Restart the app</button>
    </fieldset>
  );
};

export default PhonePanel;
