import {FlashList} from '@shopify/flash-list';
import {ScrollView, StyleSheet, View} from 'react-native';
import {makeStyles} from '../context/ThemeContext.jsx';
import {layoutStyles} from '../css/layoutStyles.js';
import Skeleton from './Skeleton.jsx';

const byId = (item) => item.id;

// New rows arrive at the top, where the user should see them.
const STAY_AT_TOP = {disabled: true};

/**
 * Rows of any number, of which only the visible ones are drawn. It fills its parent, so use it in
 * a `<Screen scroll={false}>` or a `<SheetModal tall>`.
 */
const List = ({items, renderRow, keyOf = byId, loading, empty, header, footer, ...props}) => {
  const styles = useStyles();

  if (items.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.blank}>
        {header}
        <View style={[layoutStyles.page, styles.blank]}>{loading ? <Skeleton /> : empty}</View>
      </ScrollView>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={STAY_AT_TOP}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderItem={({item, index}) => <View style={styles.row}>{renderRow(item, index)}</View>}
      {...props}
    />
  );
};

const useStyles = makeStyles(({colors}) => ({
  blank: {flexGrow: 1},
  row: {
    backgroundColor: colors.card,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
}));

export default List;
