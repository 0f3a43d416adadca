import {useTranslation} from 'react-i18next';
import {useSetPoints} from '../../hooks/exchange/useReferenceSet.js';
import {useSearch} from '../../hooks/useSearch.js';
import {describeError} from '../../utils/describeError.js';
import {EmptyState, List, NoMatches, SearchBar, SheetModal, Toolbar} from '../index.js';
import FilePointRow from './FilePointRow.jsx';

const NONE = [];
const nameAndCode = ({name, code}) => `${name} ${code}`;
const keyOf = (_point, index) => String(index);

const ReferencePointsModal = ({set, onClose}) => {
  const {t} = useTranslation();
  const {result: points, error, busy} = useSetPoints(set);
  const {found, searchBar} = useSearch(points ?? NONE, nameAndCode);

  return (
    <SheetModal tall title={set.name} onClose={onClose}>
      <Toolbar>
        <SearchBar {...searchBar} />
      </Toolbar>
      <List
        items={found}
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
            <NoMatches />
          )
        }
      />
    </SheetModal>
  );
};

export default ReferencePointsModal;
