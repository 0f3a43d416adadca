import {useTranslation} from 'react-i18next';
import {formatMetres} from '../../utils/format.js';
import {Figure, Row} from '../index.js';

const Differences = ({deltas}) => {
  const {t} = useTranslation();
  return (
    <Row equal>
      {['dN', 'dE', 'dH'].map((part) => (
        <Figure key={part} label={t(`coordinate.${part}`)} value={formatMetres(deltas?.[part])} />
      ))}
    </Row>
  );
};

export default Differences;
