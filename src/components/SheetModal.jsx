import {useTranslation} from 'react-i18next';
import {Modal, Pressable, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles} from '../context/ThemeContext.jsx';
import {layoutStyles} from '../css/layoutStyles.js';
import {RADIUS, SPACE} from '../css/theme.js';
import {useClearance} from '../hooks/useClearance.js';
import IconButton from './IconButton.jsx';
import Row from './Row.jsx';
import Text from './Text.jsx';

/**
 * A sheet over the screen, open for as long as it is rendered. `tall` gives it a fixed height and
 * leaves scrolling to a list; `flush` drops the padding, for rows.
 */
const SheetModal = ({title, onClose, tall, flush, footer, children}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const {paddingBottom, ...sides} = useClearance();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}>
      <View style={[styles.scrim, sides]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={[!tall && layoutStyles.fill, {minHeight: top + SPACE.xxl}]}
        />
        <View
          style={[layoutStyles.column, styles.sheet, tall && layoutStyles.fill, {paddingBottom}]}>
          <Row style={styles.head}>
            <Text role="heading" variant="heading" style={layoutStyles.grow}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          {tall ? (
            <View style={layoutStyles.fill}>{children}</View>
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={flush ? styles.flush : styles.body}>
              {children}
            </ScrollView>
          )}
          {footer ? <View style={styles.body}>{footer}</View> : null}
        </View>
      </View>
    </Modal>
  );
};

const useStyles = makeStyles(({colors}) => ({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  head: {paddingLeft: SPACE.lg, paddingRight: SPACE.xs, paddingTop: SPACE.sm},
  body: {padding: SPACE.lg, paddingTop: SPACE.xs, gap: SPACE.md},
  flush: {paddingBottom: SPACE.sm},
}));

export default SheetModal;
