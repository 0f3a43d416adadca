import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext.jsx';
import {roughDistance} from '../../survey/plane.js';
import {describePlace} from '../../utils/describePoint.js';
import {formatFixed, joinParts} from '../../utils/format.js';
import {EmptyState, IconButton, List, ListRow, Text} from '../index.js';

const keyOf = ({target}) => target.id;

/** The targets still to stake, nearest first from where the pole stood when the list was drawn. */
const OpenTargets = ({targets, loading, actions, onPick}) => {
  const {t} = useTranslation();
  const {live} = useServices();
  const items = useMemo(() => {
    const {position} = live.state.getState();
    return targets
      .map((target) => ({target, distanceM: position && roughDistance(position, target)}))
      .sort((a, b) => a.distanceM - b.distanceM);
  }, [targets, live]);

  const renderRow = ({target, distanceM}) => (
    <ListRow
      title={joinParts(target.name, target.code)}
      subtitle={describePlace(t, target)}
      trailing={
        distanceM == null ? null : <Text variant="label">{`${formatFixed(distanceM, 1)} m`}</Text>
      }
      accessory={
        actions.removable.has(target.id) ? (
          <IconButton
            icon="close"
            tone="muted"
            label={t('stakeList.remove', {name: target.name})}
            onPress={() => actions.remove(target)}
          />
        ) : null
      }
      onPress={() => onPick(target)}
    />
  );
  return (
    <List
      items={items}
      keyOf={keyOf}
      loading={loading}
      renderRow={renderRow}
      empty={
        <EmptyState
          icon="flag"
          title={t('stakeList.emptyTitle')}
          message={t('stakeList.emptyMessage')}
        />
      }
    />
  );
};

export default OpenTargets;
