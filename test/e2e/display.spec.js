import {expect, test} from './support/fixtures.js';

test('the display stays on from one survey screen to the next, and no longer', async ({phone}) => {
  const awake = phone.page.locator('html[data-awake]');
  await phone.createProject();
  await phone.createJob();
  await phone.keyIn({name: 'CP1', n: 551885, e: 198056});
  await phone.tap('Topo survey');
  await expect(awake).toHaveCount(1);

  await phone.tap('More');
  await phone.tap('Check shot');
  await expect(phone.control('heading', 'Check shot')).toBeVisible();
  await expect(awake).toHaveCount(1);

  await phone.backTo();
  await expect(awake).toHaveCount(0);
});
