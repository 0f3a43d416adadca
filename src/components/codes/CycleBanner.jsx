import {useTranslation} from 'react-i18next';
import {cycleCodeAt} from '../../survey/codes/cycle.js';
import {Banner} from '../index.js';

const CycleBanner = ({coding: {cycle, skip}}) => {
  const {t} = useTranslation();
  const coming = [0, 1, 2, 3].map((ahead) => cycleCodeAt(cycle, cycle.step + ahead));
  return (
    <Banner
      icon="shuffle"
      title={coming.join(' › ')}
      action={{label: t('cycle.skip'), onPress: skip}}
    />
  );
};

export default CycleBanner;
