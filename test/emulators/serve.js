import {runWithServers, untilInterrupted} from '../../dev/lifetime.js';
import {announce} from './standing.js';
import {startEmulators} from './start.js';

await runWithServers(async (keep) => {
  const onOutput = (chunk) => process.stdout.write(chunk);
  await announce(keep, await startEmulators(keep, {watch: true, onOutput}));
  console.log('`npm test` uses these emulators until you press Ctrl-C.');
  await untilInterrupted();
});
