import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SPACE} from '../../css/theme.js';
import {useLayerSwitches} from '../../hooks/plan/useLayerSwitches.js';
import {useSatellite} from '../../hooks/plan/useSatellite.js';
import {useScene} from '../../hooks/plan/useScene.js';
import {LABEL_PARTS} from '../../survey/plan/surveyPoints.js';
import {Button, Chip, List, Row, SearchBar, SheetModal, Stack, SwitchRow, Text} from '../index.js';
import LayerRow from './LayerRow.jsx';

const MANY_LAYERS = 8;

const listRows = (t, sources, isOn) => {
  const titleOf = ({name, labelKey}) => name ?? t(labelKey);
  return [...sources]
    .reverse()
    .flatMap((source) => [
      {item: source, title: titleOf(source), heads: true},
      ...(isOn(source) ? source.layers : []).map((item) => ({item, title: titleOf(item)})),
    ]);
};

const LayersModal = ({onClose}) => {
  const {t} = useTranslation();
  const {sources} = useScene();
  const {isOn, turn} = useLayerSwitches();
  const satellite = useSatellite();
  const [query, setQuery] = useState('');
  const all = listRows(t, sources, isOn);
  const sought = query.trim().toLowerCase();
  const rows = all.filter(({title, heads}) => heads || title.toLowerCase().includes(sought));
  // Hide all is for the drawings' layers. The job's own points stay.
  const layers = rows.filter(({heads, item}) => !heads && item.name).map(({item}) => item);
  const many = all.length > MANY_LAYERS || query !== '';

  const header = (
    <>
      <SwitchRow
        icon="earth"
        title={t('plan.satellite')}
        subtitle={satellite.obstacle && t(satellite.obstacle)}
        value={satellite.wanted}
        onChange={satellite.setWanted}
      />
      <Stack gap="sm" style={styles.options}>
        <Text variant="label">{t('plan.pointLabels')}</Text>
        <Row wrap>
          {LABEL_PARTS.map((part) => (
            <Chip
              key={part.key}
              role="checkbox"
              label={t(part.labelKey)}
              selected={isOn(part)}
              onPress={() => turn([part], !isOn(part))}
            />
          ))}
        </Row>
        {many ? (
          <SearchBar label={t('plan.findLayer')} value={query} onChangeText={setQuery} />
        ) : null}
      </Stack>
    </>
  );

  const footer = (
    <Row equal style={styles.footer}>
      <Button variant="secondary" title={t('plan.hideAll')} onPress={() => turn(layers, false)} />
      <Button variant="tinted" title={t('plan.showAll')} onPress={() => turn(layers, true)} />
    </Row>
  );

  return (
    <SheetModal tall title={t('plan.layers')} footer={many ? footer : null} onClose={onClose}>
      <List
        items={rows}
        header={header}
        keyOf={({item}) => item.key}
        renderRow={(row) => (
          <LayerRow {...row} value={isOn(row.item)} onChange={(on) => turn([row.item], on)} />
        )}
      />
    </SheetModal>
  );
};

const styles = StyleSheet.create({
  options: {paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md},
  footer: {paddingTop: SPACE.sm},
});

export default LayersModal;
