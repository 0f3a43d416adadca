import {useTranslation} from 'react-i18next';
import {useFavourites} from '../../hooks/codes/useCodes.js';
import {useSearch} from '../../hooks/useSearch.js';
import {describeCode} from '../../utils/describeCode.js';
import {joinParts} from '../../utils/format.js';
import {IconButton, List, ListRow, NoMatches, SearchBar, Toolbar} from '../index.js';
import CodeSwatch from './CodeSwatch.jsx';

const keyOf = ({code}) => code;

/** A searchable list of codes, each with the star that puts it on the code grid. */
const CodeBrowser = ({codes, loading, notice, onPress}) => {
  const {t} = useTranslation();
  const {favourites, toggle} = useFavourites();
  const {found, searchBar} = useSearch(
    codes,
    (entry) => `${entry.code} ${describeCode(t, entry)} ${entry.layer}`,
  );

  const renderRow = (entry) => {
    const starred = favourites.includes(entry.code);
    return (
      <ListRow
        leading={<CodeSwatch entry={entry} size={28} />}
        title={joinParts(entry.code, describeCode(t, entry))}
        subtitle={joinParts(t(`codes.types.${entry.type}`), entry.layer)}
        onPress={onPress && (() => onPress(entry))}
        accessory={
          <IconButton
            role="checkbox"
            aria-checked={starred}
            icon={starred ? 'star' : 'star-outline'}
            tone={starred ? 'brand' : 'muted'}
            label={t('codes.favourite', {code: entry.code})}
            onPress={() => toggle(entry.code)}
          />
        }
      />
    );
  };

  return (
    <>
      <Toolbar>
        <SearchBar {...searchBar} />
        {notice}
      </Toolbar>
      <List
        items={loading ? [] : found}
        loading={loading}
        keyOf={keyOf}
        renderRow={renderRow}
        empty={<NoMatches />}
      />
    </>
  );
};

export default CodeBrowser;
