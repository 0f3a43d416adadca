import {useMemo, useState} from 'react';

const MOST_WITHOUT_SEARCH = 6;

const nameOf = ({name}) => name;

/** The `items` that match a typed query, and the `SearchBar`'s props once a list needs one. */
export const useSearch = (items, textOf = nameOf) => {
  const [query, setQuery] = useState('');
  const found = useMemo(() => {
    const wanted = query.trim().toLowerCase();
    return items.filter((item) => textOf(item).toLowerCase().includes(wanted));
  }, [items, query, textOf]);
  const needed = query !== '' || items.length > MOST_WITHOUT_SEARCH;
  return {
    found,
    searching: query !== '',
    searchBar: needed ? {value: query, onChangeText: setQuery} : null,
  };
};
