// Takes the README's pictures from the demo project.
import {wear} from '../test/e2e/support/inspectScreen.js';
import {openPhone} from '../test/e2e/support/phone.js';
import {startEmulators} from '../test/emulators/start.js';
import {LOGINS, PASSWORD} from './demo/logins.js';
import {seedDemo} from './demo/seed.js';
import {spot} from './demo/site.js';
import {runWithServers} from './lifetime.js';
import {serveBuilt} from './preview/serve.js';
import {startSimulators} from './simulators/index.js';
import {startBrowser} from './startBrowser.js';

await runWithServers(async (keep) => {
  await startEmulators(keep);
  await seedDemo();
  const {origin} = keep(await serveBuilt());
  const sim = keep(await startSimulators({origin}));
  const browser = await startBrowser(keep);
  const phone = await openPhone(browser, {origin, sim, deviceScaleFactor: 2});

  const save = async (name, look = {}) => {
    await wear(phone.page, look);
    await phone.nextEpochs(10);
    await phone.page.screenshot({path: `docs/images/${name}.png`});
    await wear(phone.page, {});
  };

  await phone.signIn({email: LOGINS[0].email, password: PASSWORD});
  await phone.tapRow('Demo site');
  await phone.tapRow('Demo survey');
  await phone.connectReceiver();
  await phone.tap('Topo survey');
  await phone.tap('Code grid', 'switch');
  await phone.fill({Code: 'EP'});
  await phone.input('Code').blur();
  await phone.standAt({...spot(3, 5), h: 55.4});
  await save('topo');
  await phone.back();
  await phone.text(/^\d+ points$/).scrollIntoViewIfNeeded();
  await save('job');

  await phone.standAt({...spot(45.83, 37.72), h: 56.52});
  await phone.tap('Point stakeout');
  await phone.tap('Choose a target');
  await phone.fill({'Search by name or code': 'PILE3'});
  await phone.tapRow('PILE3');
  await save('stakeout', {colorScheme: 'dark', language: 'ko'});
  await phone.back();
  await phone.tap('Quality check');
  await phone.see('2 issues');
  await save('quality');
  return 0;
});
