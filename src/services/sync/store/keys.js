// Every row of an account's table. docs/sync.md says what each holds.

export const FORMAT_KEY = 'format';
export const TALLY_KEY = 'tally';
export const HELD_KEY = 'held';
export const CLASHES_KEY = 'clashes';
export const CLASH_COUNT_KEY = 'clashCount';
export const CLOCK_KEY = 'clock';
export const PROJECTS_KEY = 'projects';

export const rowKey = (collection, id) => `record/${collection}/${id}`;

export const listKey = (collection, scopeId) => `list/${collection}/${scopeId ?? ''}`;

export const countKey = (collection, scopeId) => `count/${collection}/${scopeId ?? ''}`;

export const nameKey = (jobId, name) => `name/${jobId}/${JSON.stringify(name)}`;

export const historyKey = (pointId) => `history/${pointId}`;

/** Files have a lane of their own, so that no shot waits behind a large upload. */
export const laneOf = (collection) => (collection === 'files' ? 'files' : 'records');

export const LANES = ['records', 'files'];

export const outboxKey = (projectId, lane) => `outbox/${projectId}/${lane}`;

export const cursorKey = (projectId, collection) => `cursor/${projectId}/${collection}`;

export const uploadKey = (fileId) => `upload/${fileId}`;
