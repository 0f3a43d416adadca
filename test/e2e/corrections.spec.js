import {expect, test} from './support/fixtures.js';
import {enterCaster, startCorrections} from './support/instruments.js';

test.beforeEach(({phone}) => phone.startSurvey());

test('acceptance 8: a refused login says so, and no retry loop starts', async ({phone, sim}) => {
  await phone.page.clock.install();
  sim.caster.set({refuse: true});
  await phone.tap('Instrument');
  await enterCaster(phone, sim.caster);
  await phone.tap('Connect');
  await phone.see('Check caster credentials');

  await phone.page.clock.fastForward('05:00');
  await phone.inspect('corrections-refused');
  await phone.see('Check caster credentials');
  expect(sim.caster.status().requests).toBe(1);

  sim.caster.set({refuse: false});
  await phone.tap('Connect');
  await phone.see('Streaming');
  expect(sim.caster.status().requests).toBe(2);
});

test('a mountpoint from the source table brings the receiver to a fix', async ({phone, sim}) => {
  sim.receiver.set({fix: 'auto'});
  await phone.tap('Instrument');
  await phone.seeFigures({Fix: 'single'});
  await enterCaster(phone, {...sim.caster, mountpoint: ''});
  await phone.inspect('corrections-form');
  await phone.tap('Get mountpoints');
  const mountpoints = phone.page.getByRole('dialog').getByRole('radio');
  await expect(mountpoints).toHaveText([
    /VRS-RTCM32/,
    /NEAR-RTCM32.*5\.0 km/,
    /FAR-RTCM32.*45\.\d km/,
  ]);
  await phone.inspect('corrections-mountpoints');
  await mountpoints.nth(1).click();
  await phone.tap('Connect');
  await phone.seeFigures({Fix: 'fixed', 'Distance to base': '5.0 km', 'Bytes per second': /\d{3}/});
  await phone.inspect('corrections-streaming');
  expect(sim.receiver.status().damagedFrames).toBe(0);

  await phone.setAirplaneMode(true);
  sim.receiver.set({fix: 'fixed', correctionAgeS: 11});
  await phone.see(/^Trying again in \d+ s$/);
  await phone.see(/^Corrections are more than 10 s old/);
  await phone.inspect('corrections-retrying');
  await phone.setAirplaneMode(false);
  await phone.see('Streaming');
});

test('after a restart, yesterday’s job measures with corrections in two taps', async ({
  phone,
  sim,
}) => {
  sim.caster.set({version: 1});
  await startCorrections(phone, sim);
  await phone.restart();
  await expect.poll(() => sim.caster.status()).toMatchObject({requests: 2, clients: 1});
  const {frames} = sim.receiver.status();
  await expect.poll(() => sim.receiver.status().frames).toBeGreaterThan(frames);

  await phone.tapRow('Continue surveying');
  const name = await phone.input('Point name').inputValue();
  await phone.tap('Measure');
  await expect(phone.input('Point name')).not.toHaveValue(name);
});

test('a preset fills the form without the last login, and a saved caster brings it back', async ({
  phone,
  sim,
}) => {
  await startCorrections(phone, sim);
  await phone.tap('Instrument');
  await phone.tapRow('Corrections');
  await phone.tap('Disconnect');

  await phone.tapRow('Saved casters and presets');
  await phone.inspect('corrections-casters');
  await phone.tapRow('NGII FKP');
  await expect(phone.input('Mountpoint')).toHaveValue('FKP-RTCM31');
  await expect(phone.input('Password')).toHaveValue('');

  await phone.tapRow('Saved casters and presets');
  await phone.tapRow(sim.caster.mountpoint);
  await expect(phone.input('Password')).toHaveValue(sim.caster.password);

  await phone.tapRow('Saved casters and presets');
  await phone.tap(`Remove ${sim.caster.mountpoint}`);
  await phone.tap('Remove');
  await expect(phone.control('button', `Remove ${sim.caster.mountpoint}`)).toHaveCount(0);
});
