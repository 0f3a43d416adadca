import {KeyboardAvoidingView, Modal, ScrollView} from 'react-native';
import {makeStyles} from '../../context/ThemeContext.jsx';
import {layoutStyles} from '../../css/layoutStyles.js';
import {RADIUS, SPACE} from '../../css/theme.js';
import IconDisc from '../IconDisc.jsx';
import Stack from '../Stack.jsx';
import Text from '../Text.jsx';

const DialogModal = ({icon, tone, title, message, onDismiss, children}) => {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onDismiss?.()}>
      <KeyboardAvoidingView behavior="padding" style={[layoutStyles.centred, styles.scrim]}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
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
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = makeStyles(({colors}) => ({
  scrim: {
    flex: 1,
    paddingHorizontal: SPACE.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    marginVertical: SPACE.xxl,
    borderRadius: RADIUS.dialog,
    backgroundColor: colors.card,
  },
  content: {padding: SPACE.xl, gap: SPACE.lg},
}));

export default DialogModal;
