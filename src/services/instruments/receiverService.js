import {createStore} from 'zustand/vanilla';
import {bytesToLatin1} from '../../formats/bytes.js';
import {COMMAND_SETS, judgeReplies} from '../../instruments/gnss/commandSets.js';
import {pause} from '../../survey/slices.js';

const COMMAND_GAP_MS = 150;
const LAST_REPLY_MS = 1000;
const MAX_REPLY_CHARACTERS = 200_000;

const DEFAULT_PROFILE = {
  antennaOffsetM: null,
  atTip: false,
  commandSet: 'none',
  port: null,
  rateHz: 5,
  elevationMaskDeg: 15,
  customCommands: '',
};

/**
 * The profile of the receiver in use. Each device has its own, so that changing receivers never
 * carries an antenna offset over, and no height is known until it is `confirmed`. Its set-up
 * commands are sent at every connection, and `setup` is how that went: null, `sending`, `accepted`,
 * `refused` or, with no reply, `sent`.
 */
export const createReceiverService = ({instruments: {gnss: link}, prefs}) => {
  const savedProfiles = () => prefs.get('receiverProfiles') ?? [];

  const describe = ({device}) => {
    const saved = savedProfiles().find(({deviceId}) => deviceId === device?.id);
    const profile = device && {
      ...DEFAULT_PROFILE,
      deviceId: device.id,
      name: device.name,
      ...saved,
    };
    return {profile, confirmed: Boolean(saved), setup: null};
  };

  const state = createStore(() => describe(link.state.getState()));
  let generation = 0;

  const sendCommands = async (commands, isCurrent) => {
    let replies = '';
    const stopListening = link.onData((bytes) => {
      if (replies.length < MAX_REPLY_CHARACTERS) replies += bytesToLatin1(bytes);
    });
    try {
      for (const command of commands) {
        if (!isCurrent()) break;
        await link.write(command);
        await pause(COMMAND_GAP_MS);
      }
      await pause(LAST_REPLY_MS);
      return replies;
    } finally {
      stopListening();
    }
  };

  const refresh = () => {
    generation += 1;
    const own = generation;
    const isCurrent = () => generation === own;
    const {status} = link.state.getState();
    state.setState(describe(link.state.getState()));
    const {profile} = state.getState();
    const commands = status === 'connected' ? COMMAND_SETS[profile.commandSet].build(profile) : [];
    if (commands.length === 0) return;

    const report = (setup) => isCurrent() && state.setState({setup});
    report('sending');
    // A write fails only with its link, and the next connection sends everything again.
    sendCommands(commands, isCurrent).then(
      (replies) => report(judgeReplies(profile.commandSet, replies)),
      () => report(null),
    );
  };

  const saveProfile = async (profile) => {
    const others = savedProfiles().filter(({deviceId}) => deviceId !== profile.deviceId);
    await prefs.set({receiverProfiles: [...others, profile]});
    refresh();
  };

  const unsubscribe = link.state.subscribe(refresh);
  refresh();

  const dispose = () => {
    generation += 1;
    unsubscribe();
  };

  return {state, saveProfile, dispose};
};
