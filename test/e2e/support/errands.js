import {expect} from '@playwright/test';
import {createI18n} from '../../../src/config/i18n.js';
import {unproject} from '../../../src/survey/crs/index.js';
import {crsLabel} from '../../../src/utils/describeCrs.js';
import {escaped} from './gestures.js';

const {t} = createI18n('en');

const DEFAULT_CRS_ID = 'KR-TM-CENTRAL';

/** The errands that most tests begin with, each through the screens. */
export const errandsOf = (phone, sim) => {
  const {tap, tapRow, fill, see, back, control} = phone;

  const chooseCrs = (crsId) => {
    const label = crsLabel(t, crsId);
    const row = new RegExp(`^${escaped(label)} (?!\\()`);
    return phone.choose('Coordinate system', row, {search: label});
  };

  const signIn = async (account) => {
    await control('button', /^(Skip|Sign in)$/).waitFor();
    if (await control('button', 'Skip').isVisible()) await tap('Skip');
    await fill({'E-mail': account.email, Password: account.password});
    await tap('Sign in');
    await control('button', 'Settings').waitFor();
    phone.account = account;
  };

  /** From Projects to the new project. */
  const createProject = async (name = 'Riverside', crsId = DEFAULT_CRS_ID) => {
    await tap('New project');
    await fill({'Project name': name});
    await chooseCrs(crsId);
    await tap('Create');
    await tapRow(name);
  };

  /** From a list of jobs to the new job's menu. */
  const createJob = async ({name = 'Day 1', crsId} = {}) => {
    await tap('New job');
    await fill({'Job name': name});
    if (crsId) await chooseCrs(crsId);
    await tap('Save');
    await control('button', 'Topo survey').waitFor();
  };

  /** Answers what the first connection to a receiver asks. */
  const confirmReceiver = async () => {
    await fill({'Antenna offset': 0});
    await tap('Save');
  };

  /** From the job's menu, and back to it. */
  const connectReceiver = async () => {
    await tap('Instrument');
    await tapRow('Simulated receiver');
    await confirmReceiver();
    await see('Connected');
    await back();
  };

  return {
    signIn,
    chooseCrs,
    createProject,
    createJob,
    confirmReceiver,
    connectReceiver,

    /** From Projects to the menu of a new job in a new project, with the receiver connected. */
    startSurvey: async (job) => {
      await createProject();
      await createJob(job);
      await connectReceiver();
    },

    /** From the job's menu, and back to it. */
    keyIn: async (...points) => {
      await tap('Points');
      for (const {name, code = '', n, e, elev = ''} of points) {
        await tap('Key in a point');
        await fill({'Point name': name, Code: code, Northing: n, Easting: e, Elevation: elev});
        await tap('Store');
        await phone.seeNoDialog();
      }
      await back();
    },

    /**
     * Puts the pole tip on a grid position, and waits until the receiver's news of it has reached the
     * page. `h` is ellipsoidal.
     */
    standAt: async ({n, e, h = 60}, crsId = DEFAULT_CRS_ID) => {
      sim.world.place({...unproject(crsId, {n, e}), h});
      await phone.nextEpochs(3);
    },

    /** Goes back, screen by screen, until a button of that name shows. */
    backTo: async (name = 'Topo survey') => {
      await expect(async () => {
        if (await control('button', name).isVisible()) return;
        await back();
        await control('button', name).waitFor({timeout: 700});
      }).toPass({intervals: [0]});
    },
  };
};
