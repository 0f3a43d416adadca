import {useTranslation} from 'react-i18next';
import {useStakeContext} from '../../hooks/stakeout/useStakeContext.js';
import {currentStake} from '../../survey/stakeout/stakes.js';
import {describeHeight} from '../../utils/describeStake.js';
import {formatMetres} from '../../utils/format.js';
import {EmptyState, List, ListRow, Text} from '../index.js';

/** Stake records with their deltas as they stand today. */
const StakedRecords = ({records, loading, onPick}) => {
  const {t} = useTranslation();
  const context = useStakeContext();
  const renderRow = (record) => {
    const {distance, dH, withinTol} = currentStake(record, context) ?? {};
    return (
      <ListRow
        icon={withinTol ? 'checkmark' : 'alert'}
        tone={withinTol ? 'success' : 'danger'}
        title={record.targetName}
        subtitle={t(withinTol ? 'stakeList.within' : 'stakeList.outside', {
          metres: formatMetres(distance),
        })}
        trailing={<Text variant="strong">{describeHeight(t, dH)}</Text>}
        chevron={false}
        onPress={() => onPick(record)}
      />
    );
  };
  return (
    <List
      items={records}
      loading={loading}
      renderRow={renderRow}
      empty={
        <EmptyState
          icon="flag"
          tone="muted"
          title={t('stakeList.noneStakedTitle')}
          message={t('stakeList.noneStakedMessage')}
        />
      }
    />
  );
};

export default StakedRecords;
