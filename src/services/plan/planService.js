import {createStore} from 'zustand/vanilla';
import {stopAll} from '../subscriptions.js';
import {feedDrawings, feedReferenceData} from './fileFeeds.js';
import {feedJobPoints} from './jobPointsFeed.js';
import {feedLinework} from './lineworkFeed.js';
import {createLiveScene, EMPTY_SCENE} from './liveScene.js';

/**
 * A feed keeps sources of the plan current: `(services, {job, frame, scene}) => stop`. It starts
 * afresh when the job or its frame changes. src/survey/plan/scene.js says what a source is.
 */
const FEEDS = [feedJobPoints, feedLinework, feedDrawings, feedReferenceData];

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
    stopAll(running?.stops ?? []);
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

  return {state, start, dispose: () => stopAll([unsubscribe, stop])};
};
