import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePickablePoints} from '../../hooks/points/usePickablePoints.js';
import {describePlace} from '../../utils/describePoint.js';
import {joinParts} from '../../utils/format.js';
import {
  Button,
  ChoiceRow,
  EmptyState,
  List,
  Row,
  SearchBar,
  SheetModal,
  Toolbar,
} from '../index.js';

/** Picks any number of points that are not among the `listed` ids. */
const AddTargetsModal = ({listed, onAdd, onClose}) => {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState(() => new Map());
  const filter = useCallback(
    ({id, n, kind}) => n != null && kind !== 'staked' && !listed.has(id),
    [listed],
  );
  const {points, loaded} = usePickablePoints({query, source: 'all', filter});

  const toggle = (point) => {
    const next = new Map(chosen);
    if (!next.delete(point.id)) next.set(point.id, point);
    setChosen(next);
  };
  const chooseAll = () =>
    setChosen(points.reduce((all, point) => all.set(point.id, point), new Map(chosen)));
  const handleAdd = async () => {
    if (await onAdd(Array.from(chosen.values()))) onClose();
  };

  const renderRow = (point) => (
    <ChoiceRow
      role="checkbox"
      selected={chosen.has(point.id)}
      title={joinParts(point.name, point.code)}
      subtitle={describePlace(t, point)}

      onPress={() => toggle(point)}
    />
  );
  const footer = (
    <Row equal>
      <Button variant="tinted" title={t('stakeList.selectAll')} onPress={chooseAll} />
      <Button
        title={t('stakeList.addChosen', {count: chosen.size})}
        disabled={chosen.size === 0}
        onPress={handleAdd}
      />
    </Row>
  );
  return (
    <SheetModal tall title={t('stakeList.add')} footer={footer} onClose={onClose}>
      <Toolbar>
        <SearchBar label={t('point.search')} value={query} onChangeText={setQuery} />
      </Toolbar>
      <List
        items={points}
        loading={!loaded}
        renderRow={renderRow}
        empty={
          <EmptyState
            icon="location"
            tone="muted"
            title={t('common.noMatches')}
            message={t('stakeList.noPoints')}
          />
        }
      />
    </SheetModal>
  );
};

export default AddTargetsModal;
