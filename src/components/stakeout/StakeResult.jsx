import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {layoutStyles} from '../../css/layoutStyles.js';
import {heightFigure} from '../../utils/describeStake.js';
import {formatMetres} from '../../utils/format.js';
import {Figure, Pill, Row, Stack, Text} from '../index.js';

const TolerancePill = ({withinTol}) => {
  const {t} = useTranslation();
  return withinTol ? (
    <Pill tone="success" icon="checkmark-circle" label={t('stake.within')} />
  ) : (
    <Pill tone="danger" icon="alert-circle" label={t('stake.outside')} />
  );
};

/** A stake's deltas, with the cut or fill large for writing on the peg. */
const StakeResult = ({title, result}) => {
  const {t} = useTranslation();
  return (
    <Stack gap="xs" style={styles.result}>
      <Row spread>
        <Text
          variant="label"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={layoutStyles.shrink}>
          {title}
        </Text>
        <TolerancePill withinTol={result.withinTol} />
      </Row>
      <Row spread top>
        <Figure variant="display" style={layoutStyles.shrink} {...heightFigure(t, result.dH)} />
        {['dN', 'dE', 'distance'].map((name) => (
          <Figure
            key={name}
            variant="strong"
            label={t(`coordinate.${name}`)}
            value={formatMetres(result[name])}
          />
        ))}
      </Row>
    </Stack>
  );
};

const styles = StyleSheet.create({result: {minHeight: 92}});

export default StakeResult;
