import {useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  List,
  MenuModal,
  NoMatches,
  Screen,
  SearchBar,
  Toolbar,
} from '../../components/index.js';
import KeyedPointModal from '../../components/points/KeyedPointModal.jsx';
import PointRow from '../../components/points/PointRow.jsx';
import {usePointFindings} from '../../hooks/points/usePointFindings.js';
import {useAccess} from '../../hooks/useAccess.js';
import {useJob, useJobPoints} from '../../hooks/useJob.js';
import {useModal} from '../../hooks/useModal.js';
import {matchingPoints} from '../../utils/describePoint.js';

const PointsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {canAdd} = useAccess(useJob().job.projectId);
  const {points, loaded} = useJobPoints();
  const findingsOf = usePointFindings();
  const [query, setQuery] = useState('');
  const modal = useModal();
  const typed = useDeferredValue(query);
  const shown = useMemo(() => matchingPoints(points, typed), [points, typed]);
  const go = (route) => () => navigation.navigate(route);
  const keyIn = canAdd && {icon: 'add', label: t('point.keyIn'), onPress: modal.opener('keyed')};
  const menu = [
    {icon: 'share-social', label: t('job.export'), onPress: go('Export')},
    {icon: 'trash', label: t('point.deletedPoints'), onPress: go('DeletedPoints')},
  ];

  return (
    <Screen
      scroll={false}
      title={t('job.points')}
      subtitle={t('point.count', {count: points.length})}
      actions={[
        points.length > 0 && keyIn,
        {icon: 'ellipsis-vertical', label: t('common.more'), onPress: modal.opener('menu')},
      ]}>
      {points.length > 0 ? (
        <Toolbar>
          <SearchBar label={t('point.search')} value={query} onChangeText={setQuery} />
        </Toolbar>
      ) : null}
      <List
        items={shown}
        loading={!loaded}
        renderRow={(point) => (
          <PointRow
            point={point}
            marked={findingsOf(point).length > 0}
            onPress={() => navigation.navigate('Point', {pointId: point.id})}
          />
        )}
        empty={
          points.length > 0 ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon="location"
              title={t('point.emptyTitle')}
              message={t('point.noneIn.all')}
              action={keyIn}
            />
          )
        }
      />
      {modal.shown === 'keyed' ? <KeyedPointModal onClose={modal.close} /> : null}
      {modal.shown === 'menu' ? (
        <MenuModal title={t('job.points')} items={menu} onClose={modal.close} />
      ) : null}
    </Screen>
  );
};

export default PointsScreen;
