import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {makeStyles} from '../context/ThemeContext.jsx';
import {RADIUS} from '../css/theme.js';
import Card from './Card.jsx';
import Stack from './Stack.jsx';

const Skeleton = ({rows = 3}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Stack role="progressbar" aria-label={t('common.loading')}>
      {Array.from({length: rows}, (_, row) => (
        <Card key={row}>
          <View style={[styles.bar, styles.short]} />
          <View style={styles.bar} />
        </Card>
      ))}
    </Stack>
  );
};

const useStyles = makeStyles(({colors}) => ({
  bar: {height: 14, width: '80%', borderRadius: RADIUS.pill, backgroundColor: colors.border},
  short: {width: '45%'},
}));

export default Skeleton;
