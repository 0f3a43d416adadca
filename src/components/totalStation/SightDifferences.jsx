import {useTranslation} from 'react-i18next';
import {useJob} from '../../hooks/useJob.js';
import {excessesOf} from '../../survey/totalStation/checks.js';
import {formatMetres} from '../../utils/format.js';
import {Figure, Row} from '../index.js';

/** Measured minus known, in metres. One that is past the job's tolerance is marked. */
const SightDifferences = ({differences, variant = 'strong'}) => {
  const {t} = useTranslation();
  const excesses = excessesOf(differences, useJob().job);
  return (
    <Row equal>
      {Object.entries(excesses).map(([key, isOver]) => (
        <Figure
          key={key}
          variant={variant}
          label={t(`setup.${key}`)}
          value={`${formatMetres(differences?.[key])}${isOver ? ' !' : ''}`}
          tone={isOver ? 'danger' : undefined}
        />
      ))}
    </Row>
  );
};

export default SightDifferences;
