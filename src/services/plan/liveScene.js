/** While a large job loads, the plan is redrawn no more often than this. */
const CALM_MS = 250;

/** What lies over what. */
export const DEPTH = {drawings: 0, linework: 1, referencePoints: 2, jobPoints: 3};

export const EMPTY_SCENE = {sources: [], notices: []};

/**
 * What feeds fill. `publish` gets `{sources, notices}`, where a notice is `{key, name, error}` for
 * something that is loading or, with an error, could not be loaded.
 */
export const createLiveScene = (publish) => {
  const sources = new Map();
  const notices = new Map();
  let timer = null;
  let stale = false;

  const flush = () => {
    timer = stale ? setTimeout(flush, CALM_MS) : null;
    if (!stale) return;
    stale = false;
    const byDepth = [...sources.values()].sort((a, b) => a.depth - b.depth);
    publish({sources: byDepth.map(({source}) => source), notices: [...notices.values()]});
  };

  const refresh = () => {
    stale = true;
    if (timer === null) flush();
  };

  const remove = (key) => {
    sources.delete(key);
    notices.delete(key);
    refresh();
  };

  return {
    /** Adds a source, or replaces the one with its key. */
    show: (source, depth) => {
      notices.delete(source.key);
      sources.set(source.key, {source, depth});
      refresh();
    },
    notify: (notice) => {
      sources.delete(notice.key);
      notices.set(notice.key, notice);
      refresh();
    },
    remove,
    /** Call it after raising a source's `revision`. */
    refresh,
    close: () => clearTimeout(timer),
  };
};
