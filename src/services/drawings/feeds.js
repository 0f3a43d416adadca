import {feedDrawings, feedReferenceData} from './fileFeeds.js';
import {feedJobPoints} from './jobPointsFeed.js';
import {feedLinework} from './lineworkFeed.js';

/**
 * A feed keeps sources of the plan current: `(services, {job, frame, scene}) => stop`. It starts
 * afresh when the job or its frame changes. src/survey/plan/scene.js says what a source is.
 */
export const FEEDS = [feedJobPoints, feedLinework, feedDrawings, feedReferenceData];
