import {mapping} from '../slices.js';
import {currentStake} from '../stakeout/stakes.js';
import {byAge} from '../sync/envelope.js';

/**
 * A job's work as the quality check and the report read it. `loaded` holds the `job`, its `frame`,
 * `deriver` and derived `points`, its `stakeRecords`, `setups` and `acceptedFindings`, and the
 * project's `members`. This adds `getPoint`, the `solvedSetups`, and `stakes`: the latest of each
 * target. Sliceable work.
 */
export function* jobSurvey(loaded) {
  const {job, frame, deriver, points, stakeRecords, setups} = loaded;
  const byId = new Map();
  yield* mapping(points, (point) => byId.set(point.id, point));
  const getPoint = (id) => byId.get(id);

  const stakes = new Map();
  yield* mapping([...stakeRecords].sort(byAge), (record) => {
    const stake = currentStake(record, {frame, getPoint, stakeTolM: job.stakeTolM});
    if (stake) stakes.set(record.targetId, {...stake, record});
  });

  const {solve, locate} = deriver.setups;
  const solvedSetups = yield* mapping([...setups].sort(byAge), (setup) => ({
    ...solve(setup.id),
    setup,
    locate,
  }));
  return {...loaded, getPoint, stakes: [...stakes.values()], solvedSetups};
}
