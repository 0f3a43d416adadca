import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStationStyle} from '../../hooks/roads/useStationStyle.js';
import {difference} from '../../survey/decimal.js';
import {findFaults} from '../../survey/roads/findings.js';
import {outlineOf, profileOutline} from '../../survey/roads/outline.js';
import {roadOf} from '../../survey/roads/road.js';
import {stationLabel} from '../../survey/roads/stationText.js';
import {formatDms, formatLength, formatMetres} from '../../utils/format.js';
import {Banner, Card, DetailRow, Hint} from '../index.js';
import Plot from '../plan/Plot.jsx';
import Chart from './Chart.jsx';

const FIRST_FINDINGS = 4;
const MORE_FINDINGS = 50;
const NONE = [];

const planOf = (alignment) => {
  const points = outlineOf(alignment);
  return [
    {type: 'path', points, tone: 'info'},
    {type: 'marker', at: points[0], label: 'BP', tone: 'brand'},
    {type: 'marker', at: points[points.length - 1], label: 'EP', tone: 'danger'},
  ];
};

/** A station label cut down for an axis: no zero fraction, and otherwise one decimal. */
const shortened = (label) => label.replace(/(\+0)?\.000$/, '').replace(/(\.\d)\d\d$/, '$1');

const countTypes = (elements) => {
  const counts = {line: 0, arc: 0, spiral: 0};
  for (const {type} of elements) counts[type] += 1;
  return counts;
};

const Findings = ({findings, labelOf}) => {
  const {t} = useTranslation();
  const [shown, setShown] = useState(FIRST_FINDINGS);
  if (findings.length === 0) return <Banner tone="success" message={t('alignment.sound')} />;
  const describe = ({kind, station, to, metres, degrees, ...words}) =>
    t(`alignment.finding.${kind}`, {
      ...words,
      station: station && labelOf(station),
      to: to && labelOf(to),
      metres: formatMetres(metres),
      angle: formatDms(degrees),
    });
  const count = findings.length - shown;
  const more = {
    label: t('alignment.more', {count}),
    onPress: () => setShown(shown + MORE_FINDINGS),
  };
  return (
    <Banner
      tone="warning"
      message={findings.slice(0, shown).map(describe).join('\n')}
      action={count > 0 ? more : null}
    />
  );
};

/** An alignment's plan, profile, main figures and faults. `findings` are those of its file. */
const AlignmentPreview = ({alignment, findings = NONE}) => {
  const {t} = useTranslation();
  const [style] = useStationStyle();
  const road = roadOf(alignment);
  const labelOf = (station) => stationLabel(road, station, style);
  const {plan, profile, faults} = useMemo(
    () => ({
      plan: planOf(alignment),
      profile: [{points: profileOutline(alignment), tone: 'info'}],
      faults: findFaults(alignment),
    }),
    [alignment],
  );
  const {n, e} = alignment.elements[0].start;
  return (
    <>
      <Plot overlays={plan} height={180} />
      <Findings findings={findings.concat(faults)} labelOf={labelOf} />
      {profile[0].points.length > 1 ? (
        <Card flush>
          <Chart
            label={t('alignment.profilePlot')}
            series={profile}
            xLabel={(x) => shortened(labelOf(x))}
            style={styles.profile}
          />
        </Card>
      ) : (
        <Hint>{t('alignment.noProfile')}</Hint>
      )}
      <Card>
        <DetailRow label={t('alignment.startStation')} value={labelOf(road.start)} />
        <DetailRow label={t('alignment.endStation')} value={labelOf(road.end)} />
        <DetailRow
          label={t('alignment.length')}
          value={formatLength(difference(road.end, road.start))}
        />
        <DetailRow
          label={t('alignment.startsAt')}
          value={`N ${formatMetres(n)}, E ${formatMetres(e)}`}
        />
        <DetailRow
          label={t('alignment.elements')}
          value={t('alignment.elementCounts', countTypes(alignment.elements))}
        />
      </Card>
    </>
  );
};

const styles = StyleSheet.create({profile: {height: 140}});

export default AlignmentPreview;
