import {resolveFrame, toJobPosition} from '../../survey/frame/index.js';
import {sampleOf} from '../../survey/gridFinder.js';
import {roughPlace} from '../../survey/plane.js';

const REFERENCE_WAIT_MS = 1500;

/** A set that is still downloading must not hold up an import. */
const ifSoon = (points) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve([]), REFERENCE_WAIT_MS);
    points.then(resolve, reject).finally(() => clearTimeout(timer));
  });

/** Where the work is, so that a file can be held against it. */
export const createWhereaboutsService = (services) => {
  const {store, session, projects, references} = services;

  const referenceAnchors = async (projectId, frame) => {
    const sets = projectId ? await store.list('referenceSets', projectId) : [];
    const ofPoints = sets.filter(({kind}) => kind === 'points');
    const lists = await Promise.all(ofPoints.map((set) => ifSoon(references.inFrame(set, frame))));
    return sampleOf(lists.flatMap((points) => sampleOf(points)));
  };

  const frameOfProject = (projectId) =>
    resolveFrame({crsId: projects.find(projectId).defaultCrsId});

  /** `{frame, anchors}` of the open job or, given a `projectId`, of that project as a whole. */
  const find = async (projectId) => {
    const {job, frame: jobFrame} = session.state.getState();
    const frame = projectId ? frameOfProject(projectId) : jobFrame;
    const inFrame = (place) => (place?.lat == null ? null : toJobPosition(frame, place));
    const related = !projectId || job?.projectId === projectId;
    const points = related ? sampleOf(Array.from(session.points.values())) : [];
    const anchors = [
      inFrame(services.gnss.state.getState().epoch),
      ...(projectId ? points.map(inFrame) : points),
      ...(await referenceAnchors(projectId ?? job.projectId, frame)),
    ];
    const placed = anchors.filter((anchor) => anchor?.n != null);
    return {frame, anchors: placed.map(roughPlace)};
  };

  return {find};
};
