import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDialogs} from '../../context/DialogContext.jsx';
import {layoutStyles} from '../../css/layoutStyles.js';
import {TOUCH} from '../../css/theme.js';
import {Pill, Stack, Touchable} from '../index.js';

/** Says that the plan is not whole: something is still loading, or could not be loaded. */
const PlanNotice = ({notices}) => {
  const {t} = useTranslation();
  const {showError} = useDialogs();
  const failed = notices.filter(({error}) => error);
  if (notices.length === 0) return null;
  return failed.length > 0 ? (
    <Touchable
      style={[layoutStyles.centred, styles.notice, styles.pressable]}
      onPress={() => showError(failed[0].error, failed[0].name)}>
      <Pill tone="warning" icon="warning" label={t('plan.notShown', {count: failed.length})} />
    </Touchable>
  ) : (
    <Stack role="status" style={styles.notice}>
      <Pill tone="info" icon="hourglass-outline" label={t('common.loading')} />
    </Stack>
  );
};

const styles = StyleSheet.create({
  notice: {alignSelf: 'center'},
  pressable: {minHeight: TOUCH.normal},
});

export default PlanNotice;
