import {createStore} from 'zustand/vanilla';
import {FEEDS} from './feeds.js';
import {createLiveScene, EMPTY_SCENE} from './liveScene.js';

/**
 * The open job's scene. It is built when a plan first shows and kept for as long as the job stays
 * open, so that going from one survey screen to the next indexes nothing again.
 */
export const createPlanService = (services) => {
  const {session} = services;
  const state = createStore(() => EMPTY_SCENE);
  let running = null;

  const identity = ({job, frame}) => job && [job.id, job.projectId, frame.tag].join();

  const stop = () => {
    running?.stops.forEach((stopFeed) => stopFeed());
    running = null;
    state.setState(EMPTY_SCENE);
  };

  const start = () => {
    const {job, frame} = session.state.getState();
    if (running || !job) return;
    const scene = createLiveScene(state.setState);
    const stops = FEEDS.map((feed) => feed(services, {job, frame, scene}));
    running = {identity: identity({job, frame}), stops: [...stops, scene.close]};
  };

  const unsubscribe = session.state.subscribe((open) => {
    if (running && running.identity !== identity(open)) stop();
  });

  const dispose = () => {
    unsubscribe();
    stop();
  };

  return {state, start, dispose};
};
