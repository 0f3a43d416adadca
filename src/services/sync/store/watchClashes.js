/** Calls back with the number of shared names that the user can mend, whenever that may change. */
export const watchClashes = ({ledger, store, projects}, listClashes, onCount) => {
  const mayEdit = (point) => projects.accessTo(point.projectId).canEdit(point);
  let latest = null;

  const recount = async () => {
    const listing = ledger.state.getState().clashes > 0 ? listClashes() : [];
    latest = listing;
    const clashes = await listing;
    if (latest === listing) onCount(clashes.filter((points) => points.some(mayEdit)).length);
  };

  ledger.state.subscribe(({clashes}, before) => clashes !== before.clashes && recount());
  projects.state.subscribe(recount);
  store.watch('jobs', recount);
  recount();
};
