import {useDeferredValue, useMemo, useState} from 'react';

const MOST_WITHOUT_SEARCH = 6;

const nameOf = ({name}) => name;

/** The `items` that match a typed query, and a `SearchBar`'s props. Long lists are `searchable`. */
export const useSearch = (items, textOf = nameOf) => {
  const [query, setQuery] = useState('');
  const wanted = useDeferredValue(query.trim().toLowerCase());
  const found = useMemo(
    () => items.filter((item) => textOf(item).toLowerCase().includes(wanted)),
    [items, wanted, textOf],
  );
  const searching = query !== '' || wanted !== '';
  const searchable = searching || items.length > MOST_WITHOUT_SEARCH;
  return {found, searching, searchable, searchBar: {value: query, onChangeText: setQuery}};
};
