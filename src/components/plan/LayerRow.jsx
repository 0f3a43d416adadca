import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {makeStyles, useTheme} from '../../context/ThemeContext.jsx';
import {layoutStyles} from '../../css/layoutStyles.js';
import {inkColour} from '../../css/planInks.js';
import {RADIUS, SPACE} from '../../css/theme.js';
import {Row, SwitchRow} from '../index.js';

/** The switch of a whole source, which `heads` its layers, or of one layer with its colour. */
const LayerRow = ({item, heads, ...props}) => {
  const {t} = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  return (
    <Row gap="none" style={heads && styles.heading}>
      {heads ? null : (
        <View style={[styles.swatch, {backgroundColor: inkColour(item.ink, theme)}]} />
      )}
      <View style={layoutStyles.grow}>
        <SwitchRow subtitle={item.concealed ? t('plan.concealed') : null} {...props} />
      </View>
    </Row>
  );
};

const useStyles = makeStyles(({colors}) => ({
  heading: {backgroundColor: colors.field},
  swatch: {width: 14, height: 14, marginLeft: SPACE.lg, borderRadius: RADIUS.pill},
}));

export default LayerRow;
