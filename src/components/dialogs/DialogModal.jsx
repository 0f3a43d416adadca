import {Modal, ScrollView, View} from 'react-native';
import {makeStyles} from '../../context/ThemeContext.jsx';
import {layoutStyles} from '../../css/layoutStyles.js';
import {RADIUS, SPACE} from '../../css/theme.js';
import {useClearance} from '../../hooks/useClearance.js';
import IconDisc from '../IconDisc.jsx';
import Stack from '../Stack.jsx';
import Text from '../Text.jsx';

const DialogModal = ({icon, tone, title, message, onDismiss, children}) => {
  const styles = useStyles();
  const clearance = useClearance();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onDismiss?.()}>
      <View style={[styles.scrim, clearance]}>
        <View style={[layoutStyles.fill, layoutStyles.centred, styles.room]}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.dialog}
            contentContainerStyle={styles.content}>
            <Stack centred gap="sm">
              <IconDisc name={icon} tone={tone} size={56} />
              <Text role="heading" variant="heading" align="center">
                {title}
              </Text>
              {message ? (
                <Text tone="muted" align="center">
                  {message}
                </Text>
              ) : null}
            </Stack>
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
};

const useStyles = makeStyles(({colors}) => ({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  room: {paddingHorizontal: SPACE.xl, paddingVertical: SPACE.xxl},
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: RADIUS.dialog,
    backgroundColor: colors.card,
  },
  content: {padding: SPACE.xl, gap: SPACE.lg},
}));

export default DialogModal;
