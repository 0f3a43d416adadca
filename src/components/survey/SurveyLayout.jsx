import {ScrollView, StyleSheet, View} from 'react-native';
import {makeStyles} from '../../context/ThemeContext.jsx';
import {layoutStyles} from '../../css/layoutStyles.js';
import {RADIUS, SPACE} from '../../css/theme.js';
import {useKeepAwake} from '../../hooks/useKeepAwake.js';
import {useWideLayout} from '../../hooks/useWideLayout.js';
import {Header, ScreenFrame} from '../index.js';
import TotalStationPrompts from '../totalStation/TotalStationPrompts.jsx';
import StatusStrip from './StatusStrip.jsx';
import SurveyWarning from './SurveyWarning.jsx';

/**
 * The frame of every survey screen: status, warnings, `plan`, and a sheet that holds the children.
 * The sheet scrolls only where large text or the keyboard leaves it too little room.
 */
const SurveyLayout = ({title, subtitle, actions, plan, withStatus = true, children}) => {
  const styles = useStyles();
  const wide = useWideLayout();
  useKeepAwake();
  return (
    <ScreenFrame>
      <Header title={title} subtitle={subtitle} actions={actions} />
      <View style={[layoutStyles.fill, wide && styles.sideBySide]}>
        <View style={styles.view}>
          {withStatus ? <StatusStrip /> : null}
          {withStatus ? <SurveyWarning /> : null}
          <View style={layoutStyles.fill}>{plan}</View>
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={[styles.sheet, wide ? styles.beside : styles.below]}
          contentContainerStyle={[styles.content, wide && styles.contentBeside]}>
          {children}
        </ScrollView>
      </View>
      <TotalStationPrompts />
    </ScreenFrame>
  );
};

const useStyles = makeStyles(({colors, shadow}) => ({
  sideBySide: {flexDirection: 'row'},
  view: {flex: 1, overflow: 'hidden'},
  sheet: {flexGrow: 0, backgroundColor: colors.card},
  below: {
    maxHeight: '75%',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    ...shadow,
  },
  beside: {width: 380, borderLeftWidth: StyleSheet.hairlineWidth, borderLeftColor: colors.border},
  content: {paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, gap: SPACE.sm},
  contentBeside: {flexGrow: 1, justifyContent: 'flex-end', gap: SPACE.lg},
}));

export default SurveyLayout;
