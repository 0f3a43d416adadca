import {useEffect, useState} from 'react';
import {useServices} from '../context/ServicesContext.jsx';
import {byAge} from '../survey/sync/envelope.js';

const LOADING = {records: [], loaded: false};

/** The live records of a job or project, oldest first. An undefined scope stays loading. */
export const useRecords = (collection, scopeId) => {
  const {store} = useServices();
  const key = `${collection}/${scopeId}`;
  const [shown, setShown] = useState(null);

  useEffect(() => {
    if (scopeId === undefined) return undefined;
    const view = store.view(collection, scopeId);
    const show = ({loaded, error}) =>
      setShown({key, error, value: {records: [...view.records.values()].sort(byAge), loaded}});
    show(view.state.getState());
    const unsubscribe = view.state.subscribe(show);
    return () => {
      unsubscribe();
      view.release();
    };
  }, [store, collection, scopeId, key]);

  if (shown?.error) throw shown.error;
  return shown?.key === key ? shown.value : LOADING;
};

/** One live record, deleted or not: undefined while it loads, and null if there is none. */
export const useRecord = (collection, id) => {
  const {store} = useServices();
  const [shown, setShown] = useState(null);

  useEffect(() => {
    if (id == null) return undefined;
    let overtaken = false;
    const unsubscribe = store.watch(collection, (record) => {
      if (record.id !== id) return;
      overtaken = true;
      setShown({id, record});
    });
    store.get(collection, id).then(
      (record) => overtaken || setShown({id, record}),
      (error) => setShown({error}),
    );
    return () => {
      overtaken = true;
      unsubscribe();
    };
  }, [store, collection, id]);

  if (shown?.error) throw shown.error;
  if (id == null) return null;
  return shown?.id === id ? shown.record : undefined;
};
