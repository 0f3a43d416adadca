import {useMemo, useState} from 'react';
import ChoiceRow from './ChoiceRow.jsx';
import List from './List.jsx';
import NoMatches from './NoMatches.jsx';
import SearchBar from './SearchBar.jsx';
import SheetModal from './SheetModal.jsx';
import Toolbar from './Toolbar.jsx';

const MOST_WITHOUT_SEARCH = 10;

const keyOf = (option) => String(option.value);

const matching = (options, query) => {
  const words = query.toLowerCase().split(/\s+/);
  return options.filter(({label, detail = ''}) => {
    const text = `${label} ${detail}`.toLowerCase();
    return words.every((word) => text.includes(word));
  });
};

/** Chooses one of `options: [{value, label, detail, icon}]`. A long list gets a search box. */
const OptionsModal = ({title, options, value, onChange, onClose, footer}) => {
  const [query, setQuery] = useState('');
  const shown = useMemo(() => matching(options, query), [options, query]);
  const searchable = options.length > MOST_WITHOUT_SEARCH;

  const renderOption = (option) => (
    <ChoiceRow
      key={searchable ? undefined : keyOf(option)}
      selected={option.value === value}
      icon={option.icon}
      title={option.label}
      subtitle={option.detail}

      onPress={() => {
        onClose();
        onChange(option.value);
      }}
    />
  );

  return (
    <SheetModal flush tall={searchable} title={title} onClose={onClose} footer={footer}>
      {searchable ? (
        <>
          <Toolbar>
            <SearchBar value={query} onChangeText={setQuery} />
          </Toolbar>
          <List items={shown} keyOf={keyOf} renderRow={renderOption} empty={<NoMatches />} />
        </>
      ) : (
        options.map(renderOption)
      )}
    </SheetModal>
  );
};

export default OptionsModal;
