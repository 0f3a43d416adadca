import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SPACE} from '../../css/theme.js';
import {useAccess} from '../../hooks/useAccess.js';
import {useJob} from '../../hooks/useJob.js';
import {storedMetres} from '../../survey/decimal.js';
import {formatDms, formatFixed, formatMetres} from '../../utils/format.js';
import {Button, ErrorBanner, Figure, Hint, IconButton, Row} from '../index.js';
import KeyedPointModal from '../points/KeyedPointModal.jsx';

const squareMetres = (value) => `${formatFixed(value, 2)} m²`;

const FORMATS = {
  azimuth: formatDms,
  grade: (value) => `${formatFixed(value, 2)}%`,
  area: squareMetres,
  groundArea: squareMetres,
};

const Figures = ({figures}) => {
  const {t} = useTranslation();
  return (
    <Row wrap gap="none">
      {Object.entries(figures).map(([name, value], i) => (
        <Figure
          key={name}
          label={t(`calculations.figure.${name}`)}
          variant={i < 2 ? 'subtitle' : 'strong'}
          value={value == null ? null : (FORMATS[name] ?? formatMetres)(value)}
          style={styles.figure}
        />
      ))}
    </Row>
  );
};

const Place = ({place, places, solution, setSolution}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {canAdd} = useAccess(useJob().job.projectId);
  const [storing, setStoring] = useState(false);
  const [n, e, elev] = [place.n, place.e, place.elev].map(storedMetres);
  const target = {name: t('calculations.result'), n, e, elev};
  const typed = (value) => (value == null ? '' : formatFixed(value, 4));
  return (
    <>
      <Row spread>
        <Figure label={t('coordinate.northing')} value={formatMetres(n)} />
        <Figure label={t('coordinate.easting')} value={formatMetres(e)} />
        {places.length > 1 ? (
          <IconButton
            variant="filled"
            icon="swap-horizontal"
            label={t('calculations.otherSolution')}
            onPress={() => setSolution(1 - solution)}
          />
        ) : (
          <Figure label={t('coordinate.elev')} value={formatMetres(elev)} />
        )}
      </Row>
      <Row equal>
        <Button
          variant="tinted"
          icon="flag"
          title={t('calculations.stake')}
          onPress={() => navigation.navigate('Stakeout', {target})}
        />
        <Button
          icon="save"
          title={t('survey.store')}
          disabled={!canAdd}
          onPress={() => setStoring(true)}
        />
      </Row>
      {storing ? (
        <KeyedPointModal
          initial={{n: typed(n), e: typed(e), elev: typed(elev)}}
          onClose={() => setStoring(false)}
        />
      ) : null}
    </>
  );
};

/** What a `useCalculation()` has come to, or what it still needs. */
const CalculationResult = ({calculation}) => {
  const {t} = useTranslation();
  const {kind, problem, figures, place} = calculation;
  if (problem) return <ErrorBanner tone="warning" error={problem} />;
  if (figures) return <Figures figures={figures} />;
  if (place) return <Place {...calculation} />;
  return <Hint>{t(`calculations.hint.${kind}`)}</Hint>;
};

const styles = StyleSheet.create({
  figure: {width: '50%', paddingBottom: SPACE.xs},
});

export default CalculationResult;
