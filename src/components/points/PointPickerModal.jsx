import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePickablePoints} from '../../hooks/points/usePickablePoints.js';
import {optionsOf} from '../../utils/options.js';
import {ChipGroup, EmptyState, List, SearchBar, SheetModal, Toolbar} from '../index.js';
import PointRow from './PointRow.jsx';

const SOURCES = ['all', 'nearby', 'reference'];

/**
 * Picks a point of the job or of the project's reference data. `onChange` gets it with `origin`,
 * `job` or `reference`. `filter` narrows the choice.
 */
const PointPickerModal = ({title, filter, onChange, onClose, footer}) => {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const [source, setSource] = useState('all');
  const {points, loaded} = usePickablePoints({query, source, filter});

  const handlePick = (point) => {
    onClose();
    onChange({origin: 'job', ...point});
  };

  return (
    <SheetModal tall title={title} onClose={onClose} footer={footer}>
      <Toolbar>
        <SearchBar label={t('point.search')} value={query} onChangeText={setQuery} />
        <ChipGroup
          hideLabel
          label={t('common.show')}
          options={optionsOf(t, 'point.sources', SOURCES)}
          value={source}
          onChange={setSource}
        />
      </Toolbar>
      <List
        items={points}
        loading={!loaded}
        renderRow={(point) => <PointRow point={point} onPress={() => handlePick(point)} />}
        empty={
          <EmptyState
            icon="location"
            tone="muted"
            title={t('common.noMatches')}
            message={t(`point.noneIn.${source}`)}
          />
        }
      />
    </SheetModal>
  );
};

export default PointPickerModal;
