import {useFocusEffect} from '@react-navigation/native';
import {useServices} from '../../context/ServicesContext.jsx';
import {pointingTo, poleMove} from '../../survey/totalStation/guidance.js';
import {usePreference} from '../usePreference.js';
import {useInstrumentAction} from './useInstrumentAction.js';
import {useTotalStation} from './useTotalStation.js';

/** Where to turn the telescope for a target, and where the pole must go after a reading. */
export const useStakeGuidance = (target) => {
  const {totalStation, live} = useServices();
  const now = useTotalStation('station', 'angles', 'lastObservation', 'can', 'ready');
  const [fromPole] = usePreference('tsViewFromPole', false);
  useFocusEffect(totalStation.watchAngles);

  const {station, angles, lastObservation} = now;
  const isAimed = station != null && target?.n != null;
  const pointing = isAimed ? pointingTo(station, target, {angles}) : null;
  const move = isAimed && lastObservation ? poleMove(station, target, lastObservation) : null;
  const targetHeight = () => live.poleHeight() ?? '0';

  const [run, busy, cancel] = useInstrumentAction((options, work) => work(options));
  const read = (options) => totalStation.observe({targetHeightM: targetHeight(), ...options});
  const turn = (options) =>
    totalStation.turnTo(
      pointingTo(station, target, {angles, targetHeightM: targetHeight()}),
      options,
    );

  return {
    pointing,
    // Where the telescope cannot be followed, the user dials the circle reading instead.
    turnDeg: now.can.follow ? pointing?.turnDeg : null,
    outM: move?.outM,
    rightM: move && (fromPole ? -move.rightM : move.rightM),
    ready: now.ready,
    busy,
    cancel,
    read: () => run(read),
    turn: now.can.turn && isAimed ? () => run(turn) : null,
  };
};
