import {useTranslation} from 'react-i18next';
import CalculationInputs from '../../components/calculations/CalculationInputs.jsx';
import CalculationPlan from '../../components/calculations/CalculationPlan.jsx';
import CalculationResult from '../../components/calculations/CalculationResult.jsx';
import {Select} from '../../components/index.js';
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

const CalculationsScreen = () => {
  const {t} = useTranslation();
  const calculation = useCalculation();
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
      plan={<CalculationPlan calculation={calculation} />}>
      <Select
        compact
        label={t('calculations.label')}
        options={kinds}
        value={calculation.kind}
        onChange={calculation.setKind}
      />
      <CalculationInputs calculation={calculation} />
      <CalculationResult calculation={calculation} />
    </SurveyLayout>
  );
};

export default CalculationsScreen;
