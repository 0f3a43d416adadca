import {Problem} from '../../survey/problem.js';
import {setupAgrees} from '../../survey/totalStation/checks.js';
import {stopAll} from '../subscriptions.js';

const LONG_BREAK_MS = 4 * 3600_000;
const NOTE_USE_EVERY_MS = 60_000;

/**
 * The setup that shots are taken from. It is remembered across restarts, and holds only in its own
 * job. It maintains `setup`, `station`, `problem`, `agrees` and `ready` in `state`.
 */
export const createActiveSetup = ({session, link, prefs, state}) => {
  const chosen = () => prefs.get('tsSetup');
  const deviceId = () => link.state.getState().device?.id ?? null;
  const isUnusedFor = (ms) =>
    chosen().doubted || Date.now() - chosen().usedAt > ms || chosen().deviceId !== deviceId();
  let solver = null;

  const refresh = () => {
    const {job, deriver} = session.state.getState();
    const before = state.getState();
    const isHere = job && deriver && job.id === chosen()?.jobId;
    const setup = isHere ? deriver.setups.setupOf(chosen().setupId) : null;
    if (setup === before.setup && deriver?.setups === solver) return;
    solver = deriver?.setups;
    const {station = null, problem = null} = setup ? solver.solve(setup.id) : {};
    state.setState({
      setup,
      station,
      problem,
      agrees: !station || setupAgrees({setup, station, locate: solver.locate}, job),
      lastObservation: setup?.id === before.setup?.id ? before.lastObservation : null,
    });
  };

  const keepReady = ({online, station, ready}) => {
    if (ready !== (online && station != null)) state.setState({ready: !ready});
  };

  const stops = [
    state.subscribe(() => keepReady(state.getState())),
    session.state.subscribe(refresh),
    prefs.state.subscribe(refresh),
  ];
  refresh();

  const choose = (setup) =>
    prefs.set({
      tsSetup: setup && {
        jobId: setup.jobId,
        setupId: setup.id,
        deviceId: deviceId(),
        usedAt: Date.now(),
      },
    });

  return {
    choose,

    require: () => {
      const {setup, problem} = state.getState();
      if (!setup || problem) throw problem ?? new Problem('tsFault.noSetup');
      return setup;
    },

    /** Another setup was begun, so the instrument may have been moved. */
    doubt: () => prefs.set({tsSetup: chosen() ? {...chosen(), doubted: true} : null}),

    /** When it was last used, if that was hours ago, with another instrument, or it is in doubt. */
    idleSince: () => (isUnusedFor(LONG_BREAK_MS) ? chosen().usedAt : null),

    noteUse: async (setup) => {
      if (isUnusedFor(NOTE_USE_EVERY_MS)) await choose(setup);
    },

    dispose: () => stopAll(stops),
  };
};
