import {test as base, expect} from '@playwright/test';
import {startSimulators} from '../../../dev/simulators/index.js';
import {createAccount} from '../../cloud/support/accounts.js';
import {openPhone} from './phone.js';

const origin = process.env.TRIBRACH_ORIGIN;

export const test = base.extend({
  /** The test's own receiver, caster and total stations. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this.
  sim: async ({}, provide) => {
    const sim = await startSimulators({origin});
    await provide(sim);
    await sim.stop();
  },

  /** `newPhone()` starts the app on a new device. An error that the app lets slip fails the test. */
  newPhone: async ({browser, sim}, provide) => {
    const phones = [];
    await provide(async (options) => {
      phones.push(await openPhone(browser, {origin, sim, ...options}));
      return phones.at(-1);
    });
    await Promise.all(phones.map(({page}) => page.context().close()));
    expect(phones.flatMap(({errors}) => errors)).toEqual([]);
  },

  /** A phone on which a new certified account, `phone.account`, has just signed in. */
  phone: async ({newPhone}, provide) => {
    const phone = await newPhone();
    await phone.signIn(await createAccount({displayName: 'Lead'}));
    await provide(phone);
  },
});

export {createAccount, expect};
