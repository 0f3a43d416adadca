import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ChipGroup, Hint, Screen, Toolbar} from '../../components/index.js';
import AddTargetsModal from '../../components/stakeout/AddTargetsModal.jsx';
import OpenTargets from '../../components/stakeout/OpenTargets.jsx';
import StakedRecords from '../../components/stakeout/StakedRecords.jsx';
import {useStakeList} from '../../hooks/stakeout/useStakeList.js';
import {useStakeListActions} from '../../hooks/stakeout/useStakeListActions.js';

const StakeListScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {open, entries, records, automatic, loaded} = useStakeList();
  const actions = useStakeListActions(entries);
  const [showDone, setShowDone] = useState(Boolean(route.params?.staked));
  const [adding, setAdding] = useState(false);
  const listed = useMemo(() => new Set(entries.map(({targetId}) => targetId)), [entries]);

  const filters = [
    {value: false, label: t('stakeList.open', {total: open.length})},
    {value: true, label: t('stakeList.done', {total: records.length})},
  ];
  return (
    <Screen
      title={t('stakeList.title')}
      scroll={false}
      actions={[
        !showDone &&
          actions.removable.size > 0 && {
            icon: 'trash-outline',
            label: t('stakeList.clear'),
            onPress: actions.clear,
          },
      ]}
      footer={
        !showDone &&
        actions.canAdd && (
          <Button icon="add" title={t('stakeList.add')} onPress={() => setAdding(true)} />
        )
      }>
      <Toolbar>
        <ChipGroup
          hideLabel
          label={t('common.show')}
          options={filters}
          value={showDone}
          onChange={setShowDone}
        />
        {automatic && !showDone && open.length > 0 ? <Hint>{t('stakeList.automatic')}</Hint> : null}
      </Toolbar>
      {showDone ? (
        <StakedRecords
          records={records}
          loading={!loaded}
          onPick={({pointId}) => navigation.navigate('Point', {pointId})}
        />
      ) : (
        <OpenTargets
          targets={open}
          loading={!loaded}
          actions={actions}
          onPick={(target) => navigation.popTo('Stakeout', {target})}
        />
      )}
      {adding ? (
        <AddTargetsModal listed={listed} onAdd={actions.add} onClose={() => setAdding(false)} />
      ) : null}
    </Screen>
  );
};

export default StakeListScreen;
