import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {makeStyles} from '../../context/ThemeContext.jsx';
import {layoutStyles} from '../../css/layoutStyles.js';
import {RADIUS, SPACE, TOUCH} from '../../css/theme.js';
import {useFavourites, useJobCodes, useOpenLines} from '../../hooks/codes/useCodes.js';
import {BLANK_CODE, codeWord} from '../../survey/codes/codeList.js';
import {describeCode} from '../../utils/describeCode.js';
import {Button, Row, Text, Touchable} from '../index.js';
import MeasureButton from '../survey/MeasureButton.jsx';
import CodeSwatch from './CodeSwatch.jsx';

// Further keys add columns, so that no key moves and the plan keeps its room.
const inPairs = (codes) => codes.flatMap((_, i) => (i % 2 === 0 ? [codes.slice(i, i + 2)] : []));

const Key = ({code, entry, current, ...props}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('codes.measure', {code})}
      style={[layoutStyles.centred, styles.key, current && styles.current]}
      {...props}>
      <Row gap="xs" style={styles.name}>
        <CodeSwatch entry={entry} size={16} />
        <Text
          variant="strong"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={layoutStyles.shrink}>
          {code}
        </Text>
      </Row>
      <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {describeCode(t, entry)}
      </Text>
    </Touchable>
  );
};

/**
 * The favourite codes, those with a line open, and the current one, which keeps any remark typed
 * after it. One tap measures.
 */
const CodeGrid = ({shot, current, disabled, onMeasure, onChoose}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {featureOf} = useJobCodes();
  const {favourites} = useFavourites();
  const open = useOpenLines().map(({code}) => code);
  const listed = [...favourites, ...open].filter((code) => featureOf(code));
  const codes = [...new Set([...listed, current].map(codeWord))].filter(Boolean);
  const isCurrent = (code) => code === codeWord(current);

  if (codes.length === 0) {
    return <Button large variant="tinted" icon="star" title={t('codes.star')} onPress={onChoose} />;
  }

  const renderKey = (code) => (
    <Key
      key={code}
      code={code}
      entry={featureOf(code) ?? BLANK_CODE}
      current={isCurrent(code)}
      disabled={disabled || !shot.canMeasure}
      onPress={() => onMeasure(isCurrent(code) ? current : code)}
    />
  );

  return (
    <View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.columns}>
        {inPairs(codes).map((pair) => (
          <View key={pair[0]} style={styles.column}>
            {pair.map(renderKey)}
          </View>
        ))}
      </ScrollView>
      {shot.measuring ? (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <MeasureButton shot={shot} />
        </View>
      ) : null}
    </View>
  );
};

const useStyles = makeStyles(({colors, tones}) => ({
  columns: {flexGrow: 1, gap: SPACE.sm},
  column: {width: 70, flexGrow: 1, gap: SPACE.sm},
  key: {
    minHeight: TOUCH.large,
    paddingHorizontal: SPACE.xs / 2,
    borderWidth: 2,
    borderColor: tones.brand.tint,
    borderRadius: RADIUS.card,
    backgroundColor: tones.brand.tint,
  },
  current: {borderColor: colors.primary},
  name: {maxWidth: '100%'},
  cover: {justifyContent: 'center', backgroundColor: colors.card},
}));

export default CodeGrid;
