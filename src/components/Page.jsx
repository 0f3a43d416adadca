import {RefreshControl, ScrollView, StyleSheet, View} from 'react-native';
import {makeStyles} from '../context/ThemeContext.jsx';
import {layoutStyles} from '../css/layoutStyles.js';
import {SPACE} from '../css/theme.js';
import {useAction} from '../hooks/useAction.js';

/**
 * The body of a screen or tab: padded and scrolling, or, with `scroll={false}`, left to a list.
 * `footer` stays under the thumb.
 */
const Page = ({scroll = true, footer, onRefresh, children}) => {
  const styles = useStyles();
  const [handleRefresh, refreshing] = useAction(onRefresh);
  return (
    <>
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[layoutStyles.page, styles.content]}
          refreshControl={
            onRefresh && <RefreshControl refreshing={refreshing} onRefresh={handleRefresh} />
          }>
          {children}
        </ScrollView>
      ) : (
        <View style={[layoutStyles.column, layoutStyles.fill]}>{children}</View>
      )}
      {footer ? (
        <View style={styles.footer}>
          <View style={[layoutStyles.page, styles.footerContent]}>{footer}</View>
        </View>
      ) : null}
    </>
  );
};

const useStyles = makeStyles(({colors}) => ({
  content: {flexGrow: 1},
  footer: {
    backgroundColor: colors.card,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  footerContent: {gap: SPACE.sm, paddingVertical: SPACE.md},
}));

export default Page;
