import {expect, test} from './support/fixtures.js';

const openInstrument = async (phone) => {
  await phone.createProject();
  await phone.createJob();
  await phone.tap('Instrument');
};

test('a receiver shows its status, loses it with the link, and comes back by itself', async ({
  phone,
  sim,
}) => {
  await openInstrument(phone);
  await phone.see('Simulated receiver');
  await phone.inspect('instrument-devices');
  await phone.tapRow('Simulated receiver');
  await phone.confirmReceiver();
  await phone.seeFigures({
    Fix: 'fixed',
    Satellites: '19',
    PDOP: '1.4',
    HDOP: '0.7',
    'H precision (m)': '0.010',
    'V precision (m)': '0.015',
    'Correction age': '1 s',
  });
  await phone.inspect('instrument-connected');
  await phone.text('19 of 21 satellites are in use, shown filled.').scrollIntoViewIfNeeded();
  await phone.inspect('instrument-sky');

  sim.receiver.set({gst: false, timeScale: 10});
  await phone.seeFigures({Fix: 'fixed', 'V precision (m)': '—'});
  await phone.see(/sends no GST/);

  sim.receiver.set({inRange: false});
  await phone.see('Reconnecting');
  await phone.seeFigures({Fix: '—', Satellites: '—'});
  await phone.inspect('instrument-reconnecting');
  await expect(phone.page.locator('html')).toHaveAttribute('data-service');

  sim.receiver.set({inRange: true, fix: 'float'});
  await phone.seeFigures({Fix: 'float'});
  await phone.tap('Disconnect');
  await phone.see('Paired devices');
  await expect.poll(() => sim.receiver.status().clients).toBe(0);
  await expect(phone.page.locator('html')).not.toHaveAttribute('data-service');
});

test('without Bluetooth permission the screen explains it, and Wi-Fi still works', async ({
  phone,
  sim,
}) => {
  await phone.page.evaluate(() => localStorage.setItem('preview.bluetooth', 'blocked'));
  await openInstrument(phone);
  await phone.see('Bluetooth permission denied');
  await phone.inspect('instrument-permission');

  await phone.tapRow('Wi-Fi (TCP)');
  await phone.fill({Host: 'http://127.0.0.1', Port: sim.receiver.port});
  await phone.tap('Connect');
  await phone.see(/Enter only a name or an address/);
  await phone.inspect('instrument-wifi');
  await phone.fill({Host: '127.0.0.1'});
  await phone.tap('Connect');
  await phone.confirmReceiver();
  await phone.seeFigures({Fix: 'fixed'});
  await phone.tap('Disconnect');

  await phone.tap('Open settings');
  sim.receiver.set({inRange: false});
  await phone.tapRow('Simulated receiver');
  await phone.see(/Simulated receiver did not answer/);
  await phone.tap('OK');
  sim.receiver.set({inRange: true});
  await phone.tapRow('Scan for Bluetooth LE');
  await phone.tapRow('Simulated BLE rover');
  await phone.confirmReceiver();
  await phone.seeFigures({Fix: 'fixed'});
});

test('a new receiver gives no height and no point until its antenna offset is entered', async ({
  phone,
  sim,
}) => {
  sim.receiver.set({antennaOffsetM: 0.134});
  sim.world.place({lat: 37.5, lon: 127, h: 60});
  await openInstrument(phone);
  await phone.tapRow('Simulated receiver');
  await expect(phone.input('Antenna offset')).toHaveValue('');
  await phone.backTo();
  await phone.tap('Topo survey');
  await phone.seeFigures({E: '200000.000', Elevation: '—'});
  await phone.see(/^Enter this receiver’s antenna offset/);
  await phone.tap('Measure');
  await phone.fill({'Antenna offset': '134'});
  await phone.tap('Save');
  await phone.see('Enter a value from -1 to 1');
  await phone.fill({'Antenna offset': '0,134'});
  await phone.choose('Set-up commands', 'u-blox ZED-F9P');
  await phone.inspect('receiver-profile');
  await phone.tap('Save');
  await phone.seeFigures({'Ellipsoidal h': '60.000'});

  await phone.tapRow('fixed');
  await phone.see('Antenna offset 0.134 m · Set-up accepted');
  await phone.tapRow('Receiver profile');
  await phone.tap('Pole tip', 'radio');
  await phone.tap('Save');
  await phone.see(/^Reports the pole tip/);
  await phone.back();
  await phone.seeFigures({'Ellipsoidal h': '62.134'});
  await expect(phone.input('Pole (m)')).not.toBeEditable();
});
