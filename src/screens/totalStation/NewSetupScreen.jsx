import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipGroup, Field, FormScreen} from '../../components/index.js';
import ReadingFields from '../../components/totalStation/ReadingFields.jsx';
import StationFields from '../../components/totalStation/StationFields.jsx';
import TargetFields from '../../components/totalStation/TargetFields.jsx';
import TotalStationPrompts from '../../components/totalStation/TotalStationPrompts.jsx';
import {useSightForm} from '../../hooks/totalStation/useSightForm.js';
import {useTotalStation} from '../../hooks/totalStation/useTotalStation.js';
import {useForm} from '../../hooks/useForm.js';
import {optionsOf} from '../../utils/options.js';
import {stationFields, stationSchema, stationValues} from '../../utils/setupInputs.js';
import ReviewStep from './ReviewStep.jsx';

const CIRCLE_CHOICES = ['leave', 'zero', 'azimuth'];

const StationStep = ({draft, onNext, header}) => {
  const {t} = useTranslation();
  const form = useForm({
    schema: stationSchema(draft.method),
    initialValues: stationValues(draft),
    onSubmit: (values) => onNext(stationFields(values)),
  });
  return (
    <FormScreen form={form} submitLabel={t('common.next')} {...header}>
      <StationFields method={draft.method} />
    </FormScreen>
  );
};

const BacksightStep = ({draft, onNext, header}) => {
  const {t} = useTranslation();
  const {can} = useTotalStation('can');
  const form = useSightForm(draft, onNext);
  return (
    <FormScreen form={form} submitLabel={t('setup.measureBacksight')} {...header}>
      <TargetFields method="known" />
      <ReadingFields />
      {can.setCircle ? (
        <Field
          as={ChipGroup}
          name="circle"
          label={t('setup.circle')}
          options={optionsOf(t, 'setup.circles', CIRCLE_CHOICES)}
        />
      ) : null}
    </FormScreen>
  );
};

const STEPS = {
  known: [
    [StationStep, 'station'],
    [BacksightStep, 'backsight'],
    [ReviewStep, 'result'],
  ],
  resection: [
    [StationStep, 'station'],
    [ReviewStep, 'sights'],
  ],
};

const NewSetupScreen = ({route}) => {
  const {t} = useTranslation();
  const {method, name} = route.params;
  const [draft, setDraft] = useState({method, name, sights: []});
  const [index, setIndex] = useState(0);
  const [Step, label] = STEPS[method][index];
  const handleChange = (fields) => setDraft((now) => ({...now, ...fields}));
  const handleNext = (fields) => {
    handleChange(fields);
    setIndex(index + 1);
  };
  const step = {number: index + 1, total: STEPS[method].length, name: t(`setup.${label}`)};
  return (
    <>
      <Step
        draft={draft}
        header={{title: t(`setup.methods.${method}`), subtitle: t('setup.step', step)}}
        onChange={handleChange}
        onNext={handleNext}
        onPrevious={() => setIndex(index - 1)}
      />
      <TotalStationPrompts />
    </>
  );
};

export default NewSetupScreen;
