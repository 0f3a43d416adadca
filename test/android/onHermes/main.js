import './globals.js';
import 'text-encoding-polyfill';
import 'intl-pluralrules';
import {FIREBASE_TRIALS} from './firebaseTrials.js';
import {PURE_TRIALS} from './pureTrials.js';

const runAll = async (trials) => {
  let failed = false;
  for (const [name, trial] of trials) {
    console.log(name);
    try {
      await trial();
    } catch (error) {
      failed = true;
      console.log(`  FAILED ${error.stack}`);
    }
  }
  if (!failed) console.log(`${trials.length} trials passed`);
};

runAll(Object.entries({...PURE_TRIALS, ...FIREBASE_TRIALS}));
