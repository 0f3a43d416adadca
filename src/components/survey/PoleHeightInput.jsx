import {useTranslation} from 'react-i18next';
import {useActiveInstrument, useReceiver} from '../../hooks/instruments/useInstruments.js';
import {useTotalStation} from '../../hooks/totalStation/useTotalStation.js';
import {useJob} from '../../hooks/useJob.js';
import {useJobMemory} from '../../hooks/usePreference.js';
import {heightMemory, HEIGHTS, parseHeight} from '../../survey/heights.js';
import {formatMetres} from '../../utils/format.js';
import {Input} from '../index.js';

/** The pole height, or the target height while a total station is active. The job remembers both. */
const PoleHeightInput = () => {
  const {t} = useTranslation();
  const active = useActiveInstrument();
  const {reflectorless} = useTotalStation('reflectorless');
  const {key, initialM} = heightMemory(useJob().job, active, reflectorless);
  const [text, setText] = useJobMemory(key, formatMetres(initialM));
  const {profile} = useReceiver();
  const label = t(`survey.shortHeight.${active}`);

  // A height typed here would change nothing.
  if (active === 'gnss' && profile?.atTip) {
    return <Input readOnly compact label={label} value={t('survey.heightInReceiver')} />;
  }
  return (
    <Input
      compact
      label={label}
      keyboardType="numeric"
      selectTextOnFocus
      maxLength={8}
      value={text}
      onChangeText={setText}
      error={parseHeight(text, active) == null && t('survey.heightRange', HEIGHTS[active])}
    />
  );
};

export default PoleHeightInput;
