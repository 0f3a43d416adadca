import {useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSetPoints} from '../../hooks/exchange/useReferenceSet.js';
import {describeError} from '../../utils/describeError.js';
import {EmptyState, List, SearchBar, SheetModal, Toolbar} from '../index.js';
import FilePointRow from './FilePointRow.jsx';

const keyOf = (_point, index) => String(index);

const ReferencePointsModal = ({set, onClose}) => {
  const {t} = useTranslation();
  const {result: points, error, busy} = useSetPoints(set);
  const [query, setQuery] = useState('');
  const sought = useDeferredValue(query.trim().toLowerCase());
  const shown = useMemo(
    () => (points ?? []).filter(({name, code}) => `${name} ${code}`.toLowerCase().includes(sought)),
    [points, sought],
  );

  return (
    <SheetModal tall title={set.name} onClose={onClose}>
      <Toolbar>
        <SearchBar value={query} onChangeText={setQuery} />
      </Toolbar>
      <List
        items={shown}
        keyOf={keyOf}
        loading={busy}
        renderRow={(point) => <FilePointRow point={point} />}
        empty={
          error ? (
            <EmptyState
              icon="cloud-offline-outline"
              tone="warning"
              title={t('common.errorTitle')}
              message={describeError(t, error)}
            />
          ) : (
            <EmptyState icon="search" tone="muted" title={t('common.noMatches')} />
          )
        }
      />
    </SheetModal>
  );
};

export default ReferencePointsModal;
