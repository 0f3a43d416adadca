import {useTranslation} from 'react-i18next';
import {useEpoch} from '../../hooks/instruments/useInstruments.js';
import {hasOldCorrections, MAX_CORRECTION_AGE_S} from '../../instruments/gnss/warnings.js';
import {Banner} from '../index.js';

const OldCorrectionsBanner = () => {
  const {t} = useTranslation();
  const old = useEpoch(hasOldCorrections);
  return old ? (
    <Banner tone="warning" message={t('corrections.old', {max: MAX_CORRECTION_AGE_S})} />
  ) : null;
};

export default OldCorrectionsBanner;
