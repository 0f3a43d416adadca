import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import CalculationInputs, {LETTERS} from '../../components/calculations/CalculationInputs.jsx';
import CalculationResult from '../../components/calculations/CalculationResult.jsx';
import {Select} from '../../components/index.js';
import JobPlan from '../../components/plan/JobPlan.jsx';
import SurveyLayout from '../../components/survey/SurveyLayout.jsx';
import {useCalculation} from '../../hooks/calculations/useCalculation.js';
import {CALCULATIONS} from '../../survey/calculations/index.js';

const ICONS = {
  inverse: 'resize',
  area: 'shapes',
  polar: 'navigate',
  offset: 'return-down-forward',
  lines: 'shuffle',
  bearings: 'compass',
  distances: 'radio',
  bearingDistance: 'locate',
};

const path = (points, style) =>
  points.every(Boolean) && {type: 'path', points, tone: 'info', ...style};

const linesOf = (kind, points, place) => {
  if (kind === 'area') return [points.length > 1 && path(points, {closed: true})];
  if (kind === 'lines') return [path(points.slice(0, 2)), path(points.slice(2))];
  if (kind === 'inverse' || kind === 'offset') return [path(points)];
  return points.map((point) => path([point, place], {dashed: true}));
};

const sketch = ({kind, points, places = [], place}) => {
  const given = (at, i) =>
    at && {type: 'marker', at, tone: 'info', label: kind === 'area' ? null : LETTERS[i]};
  const found = (at) => ({type: 'marker', at, tone: at === place ? 'warning' : 'muted'});
  return [...linesOf(kind, points, place), ...points.map(given), ...places.map(found)].filter(
    Boolean,
  );
};

const CalculationsScreen = () => {
  const {t} = useTranslation();
  const calculation = useCalculation();
  const {kind, points, places, place} = calculation;
  const overlays = useMemo(
    () => sketch({kind, points, places, place}),
    [kind, points, places, place],
  );
  const kinds = Object.keys(CALCULATIONS).map((value) => ({
    value,
    label: t(`calculations.kind.${value}`),
    icon: ICONS[value],
  }));
  return (
    <SurveyLayout
      withStatus={false}
      title={t('calculations.title')}
      actions={[{icon: 'refresh', label: t('calculations.clear'), onPress: calculation.clear}]}
      plan={
        <JobPlan
          overlays={overlays}
          focus={places && [...points, ...places]}
          onPick={calculation.pick}
        />
      }>
      <Select
        compact
        label={t('calculations.label')}
        options={kinds}
        value={kind}
        onChange={calculation.setKind}
      />
      <CalculationInputs calculation={calculation} />
      <CalculationResult calculation={calculation} />
    </SurveyLayout>
  );
};

export default CalculationsScreen;
