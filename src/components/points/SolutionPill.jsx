import {useTranslation} from 'react-i18next';
import Pill from '../Pill.jsx';

const TONES = {fixed: 'success', ts: 'success', float: 'warning', keyed: 'info'};

const SolutionPill = ({solution}) => {
  const {t} = useTranslation();
  return <Pill label={t(`solution.${solution}`)} tone={TONES[solution] ?? 'danger'} />;
};

export default SolutionPill;
