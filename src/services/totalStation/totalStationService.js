import {createStore} from 'zustand/vanilla';
import {Problem} from '../../survey/problem.js';
import {MAX_CHECKS} from '../../survey/records/setups.js';
import {pickFields} from '../../survey/sync/collections.js';
import {backsightOf} from '../../survey/totalStation/checks.js';
import {createActiveSetup} from './activeSetup.js';
import {watchAngles} from './angleWatch.js';
import {createConnection} from './connection.js';
import {createPrompts} from './prompts.js';
import {expireReadings} from './readingLife.js';
import {createReadings} from './readings.js';

const AT_START = {
  protocol: null,
  online: false,
  can: {},
  reflectorless: null,
  locked: false,
  prompt: null,
  setup: null,
  station: null,
  problem: null,
  agrees: true,
  ready: false,
  angles: null,
  lastObservation: null,
};

export const createTotalStationService = ({instruments, prefs, session, store, points}) => {
  const state = createStore(() => AT_START);
  const link = instruments.ts;
  const prompts = createPrompts(state);
  const active = createActiveSetup({session, link, prefs, state});
  const connection = createConnection({link, prefs, state, prompts});
  const readings = createReadings({link, prefs, state, prompts});
  const stopExpiring = expireReadings(state);
  const {withDriver} = connection;

  const take = async (driver, request) => {
    state.setState({lastObservation: null});
    const taken = await readings.take(driver, request);
    state.setState({angles: taken.angles});
    return taken;
  };

  /** A reading that belongs to no setup yet. */
  const read = async ({signal, ...request}) =>
    (await withDriver((driver) => take(driver, request), signal)).reading;

  /** A shot from the active setup. Nothing is stored. */
  const observe = async ({targetHeightM, signal}) => {
    const setup = active.require();
    const {reading, raw} = await withDriver(async (driver) => {
      const since = active.idleSince();
      if (since) await prompts.ask('stillThere', {name: setup.name, since});
      return take(driver, {targetHeightM});
    }, signal);
    if (active.require().id !== setup.id) throw new Problem('tsFault.noSetup');
    await active.noteUse(setup);
    const observation = {source: 'ts', setupId: setup.id, ...reading};
    state.setState({lastObservation: observation});
    return {observation, solution: 'ts', hPrecM: null, vPrecM: null, epochs: null, raw};
  };

  const requireSolvable = (setup) => {
    const {problem} = session.state.getState().deriver.setups.attempt(setup);
    if (problem) throw problem;
  };

  /** A resected station becomes a point, so that a later setup can sight back to it. */
  const storeStation = async ({id: setupId, jobId, name}) => {
    const create = points.prepare({
      name: await points.freeName(jobId, name),
      solution: 'ts',
      observation: {source: 'ts', setupId, atStation: true},
    });
    await store.commit([{collection: 'points', create}]);
  };

  /** Stores a new setup in the open job, and measures from it. */
  const startSetup = async (fields, {keepStation = false} = {}) => {
    requireSolvable(fields);
    const instrument = link.state.getState().device?.name?.slice(0, 64) ?? null;
    const create = {jobId: session.state.getState().job.id, instrument, ...fields};
    const [setup] = await store.commit([{collection: 'setups', create}]);
    await active.choose(setup);
    if (keepStation) await storeStation(setup);
    return setup;
  };

  /** Resolves to a function that undoes the change. */
  const revise = async (setup, patch) => {
    const write = (fields) => store.commit([{collection: 'setups', id: setup.id, patch: fields}]);
    const before = pickFields(setup, Object.keys(patch));
    await write(patch);
    return () => write(before);
  };

  /** One small write. Every point that depends on the setup is derived again by its readers. */
  const correctSetup = async (setup, patch) => {
    requireSolvable({...setup, ...patch});
    return revise(setup, patch);
  };

  /** Reads the active setup's backsight again, and keeps the reading with the setup. */
  const checkBacksight = async (request) => {
    const reading = await read(request);
    const setup = active.require();
    const check = {
      ...reading,
      sightIndex: setup.sights.indexOf(backsightOf(setup)),
      at: Date.now(),
    };
    const checks = [...(setup.checks ?? []), check].slice(-MAX_CHECKS);
    await revise(setup, {checks});
    await active.noteUse(setup);
    return check;
  };

  /** This ends the active setup, whose orientation was of the circle as it stood. */
  const setCircle = (hzDeg, {signal} = {}) =>
    withDriver(async (driver) => {
      await active.choose(null);
      await driver.setCircle(hzDeg);
    }, signal);

  const command =
    (name, changesOf) =>
    async (value, {signal} = {}) => {
      await withDriver((driver) => driver[name](value), signal);
      state.setState(changesOf(value));
    };

  return {
    state,
    read,
    readSight: (request) => active.doubt().then(() => read(request)),
    observe,
    startSetup,
    correctSetup,
    checkBacksight,
    removeSetup: (setup) => revise(setup, {deleted: true}),
    setCircle,
    turnTo: command('turnTo', () => ({angles: null})),
    search: (options) => command('search', () => ({angles: null}))(null, options),
    setLock: command('setLock', (locked) => ({locked})),
    setReflectorless: command('setReflectorless', (reflectorless) => ({reflectorless})),
    watchAngles: () => watchAngles({state, connection, readings}),
    dispose: () => {
      connection.dispose();
      active.dispose();
      stopExpiring();
    },
  };
};
