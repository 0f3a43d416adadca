import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useLivePosition} from '../../hooks/useLivePosition.js';
import {useWideLayout} from '../../hooks/useWideLayout.js';
import {heightOf} from '../../utils/describePoint.js';
import {formatMetres} from '../../utils/format.js';
import {Figure, Row, Stack} from '../index.js';

const LiveCoordinates = () => {
  const {t} = useTranslation();
  const position = useLivePosition();
  const height = heightOf(t, position);
  const wide = useWideLayout();
  const Layout = wide ? Stack : Row;
  const figure = (label, value, style) => (
    <Figure
      label={label}
      value={value}
      variant={wide ? 'display' : 'heading'}
      style={!wide && style}
    />
  );
  return (
    <Layout style={styles.figures}>
      {figure(t('coordinate.n'), formatMetres(position?.n), styles.long)}
      {figure(t('coordinate.e'), formatMetres(position?.e), styles.long)}
      {figure(height.label, height.value, styles.short)}
    </Layout>
  );
};

// With large text a figure moves to the next line, and never loses a digit.
const styles = StyleSheet.create({
  figures: {flexWrap: 'wrap'},
  long: {flexGrow: 1, minWidth: '34%'},
  short: {flexGrow: 1, minWidth: '25%'},
});

export default LiveCoordinates;
