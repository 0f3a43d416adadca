import {useMemo, useState} from 'react';

const MOST_WITHOUT_SEARCH = 6;

const nameOf = ({name}) => name;

/** The `items` that match a typed query, and a `SearchBar`'s props. Long lists are `searchable`. */
export const useSearch = (items, textOf = nameOf) => {
  const [query, setQuery] = useState('');
  const found = useMemo(() => {
    const wanted = query.trim().toLowerCase();
    return items.filter((item) => textOf(item).toLowerCase().includes(wanted));
  }, [items, query, textOf]);
  const searching = query !== '';
  const searchable = searching || items.length > MOST_WITHOUT_SEARCH;
  return {found, searching, searchable, searchBar: {value: query, onChangeText: setQuery}};
};
