import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {useServices} from '../../context/ServicesContext.jsx';
import {makeStyles} from '../../context/ThemeContext.jsx';
import {RADIUS, SPACE, TOUCH} from '../../css/theme.js';
import {Button, IconButton, ProgressBar, Row, Stack, Text} from '../index.js';

// Stop is at the edge, so that a second tap on Measure does not land on it.
const Measuring = ({onStop}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const progress = useStore(useServices().measure.state, (state) => state.progress);
  return (
    <Row style={styles.measuring}>
      <Stack grow gap="xs">
        <Text variant="label" tone="brand" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {t('survey.measuring')}
        </Text>
        <ProgressBar label={t('survey.measuring')} progress={progress} />
      </Stack>
      <IconButton icon="close" label={t('survey.stop')} onPress={onStop} />
    </Row>
  );
};

/** The one large action of a survey screen, for a `useShot()`. */
const MeasureButton = ({shot, title, icon = 'locate', disabled, style, onPress}) => {
  const {t} = useTranslation();
  return (
    <View style={style}>
      {shot.measuring ? (
        <Measuring onStop={shot.cancel} />
      ) : (
        <Button
          large
          icon={icon}
          title={title ?? t('survey.measure')}
          disabled={disabled || !shot.canMeasure}
          onPress={onPress}
        />
      )}
    </View>
  );
};

const useStyles = makeStyles(({tones}) => ({
  measuring: {
    minHeight: TOUCH.large,
    paddingLeft: SPACE.lg,
    borderRadius: RADIUS.dialog,
    backgroundColor: tones.brand.tint,
  },
}));

export default MeasureButton;
