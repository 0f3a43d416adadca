import {Problem} from '../../survey/problem.js';

const CALL_TIMEOUT_MS = 3_600_000;

export const createRecalculationService = ({cloud, network, sync, geoids}) => {
  /** Has the cloud put every job of a project into `crsId`, and onto `geoid` if one is given. */
  const run = async (projectId, {crsId, geoid}) => {
    if (!network.state.getState().online) throw new Problem('cloud.unreachable');
    const settled = geoid && (await geoids.settle(projectId, geoid));
    await sync.whenSent(projectId);
    const args = {projectId, crsId, ...settled};
    return cloud.call('recalculateProject', args, {timeout: CALL_TIMEOUT_MS});
  };

  return {run};
};
