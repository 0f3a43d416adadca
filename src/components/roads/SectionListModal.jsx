import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useJob} from '../../hooks/useJob.js';
import {storedMetres} from '../../survey/decimal.js';
import {keyPointAt} from '../../survey/roads/pegs.js';
import {sectionProgress, sectionRows, stationKey} from '../../survey/roads/sections.js';
import {describeHeight, formatOffset} from '../../utils/describeStake.js';
import {DASH, formatMetres, joinParts} from '../../utils/format.js';
import {
  Button,
  ChipGroup,
  EmptyState,
  List,
  ListRow,
  Pill,
  SheetModal,
  Table,
  Toolbar,
} from '../index.js';
import SectionPlot, {canPlot} from './SectionPlot.jsx';

const keyOf = ({station}) => String(station);

const MeasuredSection = ({alignment, station, points, title, onMeasure, onClose}) => {
  const {t} = useTranslation();
  const {frame} = useJob();
  const rows = useMemo(
    () => sectionRows(frame, alignment, points ?? []),
    [frame, alignment, points],
  );
  const columns = [
    {title: t('common.name'), text: ({point}) => joinParts(point.name, point.code)},
    {title: t('coordinate.offset'), text: ({offset}) => formatOffset(t, offset)},
    {title: t('coordinate.elev'), text: ({elev}) => formatMetres(elev)},
    {title: t('stake.cutOrFill'), text: ({dH}) => describeHeight(t, dH) ?? DASH, flex: 1.2},
  ];
  return (
    <SheetModal
      title={title}
      footer={<Button title={t('crossSection.measureHere')} onPress={onMeasure} />}
      onClose={onClose}>
      {canPlot(rows) ? (
        <SectionPlot alignment={alignment} station={station} rows={rows} style={styles.plot} />
      ) : null}
      <Table label={title} columns={columns} rows={rows} />
    </SheetModal>
  );
};

/** The stations still to do, and those that are measured. `sections` is `sectionsByStation`. */
const SectionListModal = ({alignment, peg, sections, onClose}) => {
  const {t} = useTranslation();
  const [showDone, setShowDone] = useState(false);
  const [opened, setOpened] = useState(null);
  const [toDo, done] = useMemo(() => {
    const progress = sectionProgress(peg.road, peg.spacing, sections);
    return [
      progress.filter((section) => !section.done),
      progress.filter((section) => section.done),
    ];
  }, [peg.road, peg.spacing, sections]);

  const goTo = (station) => {
    peg.change({station: storedMetres(station)});
    onClose();
  };
  const renderRow = ({station, count}) => (
    <ListRow
      title={joinParts(peg.labelOf(station), keyPointAt(peg.road, station))}
      trailing={
        count > 0 ? (
          <Pill tone={showDone ? 'success' : 'warning'} label={t('point.count', {count})} />
        ) : null
      }
      onPress={() => (showDone ? setOpened(station) : goTo(station))}
    />
  );
  const filters = [
    {value: false, label: t('crossSection.toDo', {total: toDo.length})},
    {value: true, label: t('crossSection.measured', {total: done.length})},
  ];
  return (
    <SheetModal tall title={t('crossSection.sections')} onClose={onClose}>
      <Toolbar>
        <ChipGroup
          hideLabel
          label={t('common.show')}
          options={filters}
          value={showDone}
          onChange={setShowDone}
        />
      </Toolbar>
      <List
        key={String(showDone)}
        items={showDone ? done : toDo}
        keyOf={keyOf}
        renderRow={renderRow}
        empty={
          <EmptyState
            icon="pulse"
            title={t(showDone ? 'crossSection.noneDone' : 'crossSection.allDone')}
          />
        }
      />
      {opened == null ? null : (
        <MeasuredSection
          alignment={alignment}
          station={opened}
          points={sections.get(stationKey(opened))}
          title={peg.labelOf(opened)}
          onMeasure={() => goTo(opened)}
          onClose={() => setOpened(null)}
        />
      )}
    </SheetModal>
  );
};

const styles = StyleSheet.create({plot: {height: 180}});

export default SectionListModal;
