import {useServices} from '../../context/ServicesContext.jsx';
import {useInstrumentAction} from './useInstrumentAction.js';
import {useForm} from '../useForm.js';
import {useJob} from '../useJob.js';
import {toDegrees} from '../../survey/plane.js';
import {orientationFields, SIGHT_SCHEMA, sightValues} from '../../utils/setupInputs.js';

/** A form that measures a sight for a draft setup, and gives `onChange` the setup's new fields. */
export const useSightForm = (setup, onChange) => {
  const {totalStation, live} = useServices();
  const job = useJob();
  const isKnown = setup.method === 'known';
  const last = setup.sights[setup.sights.length - 1];

  /** Also refuses a backsight that could orient nothing, before the instrument is touched. */
  const backsightAzimuth = ({target, azimuth}) => {
    const atZero = {...setup, azimuth, sights: [{target, hzDeg: 0}]};
    const {station, problem} = job.deriver.setups.attempt(atZero);
    if (problem) throw problem;
    return toDegrees(station.orientationRad);
  };

  const [measure] = useInstrumentAction(async (options, values) => {
    const {circle, targetHeightM, anglesOnly} = values;
    const {target, azimuth} = orientationFields(values, setup, job);
    const azimuthDeg = isKnown ? backsightAzimuth({target, azimuth}) : null;
    if (circle !== 'leave') {
      await totalStation.setCircle(circle === 'zero' ? 0 : azimuthDeg, options);
    }
    const reading = await totalStation.readSight({targetHeightM, anglesOnly, ...options});
    const sight = {...reading, target, use: 'all'};
    onChange({azimuth, sights: isKnown ? [sight] : [...setup.sights, sight]});
  });

  const targetHeightM = last?.targetHeightM ?? live.poleHeight();
  return useForm({
    schema: SIGHT_SCHEMA,
    initialValues: {
      ...sightValues(setup, {target: isKnown ? last?.target : null, targetHeightM}),
      anglesOnly: false,
      circle: 'leave',
    },
    onSubmit: (values) => measure(values),
  });
};
