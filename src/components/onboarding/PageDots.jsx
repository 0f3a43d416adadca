import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {makeStyles} from '../../context/ThemeContext.jsx';
import {layoutStyles} from '../../css/layoutStyles.js';
import {RADIUS} from '../../css/theme.js';
import {Row} from '../index.js';

const PageDots = ({index, pages}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('onboarding.page', {page: index + 1, pages})}
      style={layoutStyles.centred}>
      {Array.from({length: pages}, (_, page) => (
        <View key={page} style={[styles.dot, page === index && styles.current]} />
      ))}
    </Row>
  );
};

const useStyles = makeStyles(({colors, tones}) => ({
  dot: {width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: tones.muted.solid},
  current: {width: 24, backgroundColor: colors.primary},
}));

export default PageDots;
