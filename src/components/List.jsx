import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {makeStyles} from '../context/ThemeContext.jsx';
import {layoutStyles} from '../css/layoutStyles.js';
import Skeleton from './Skeleton.jsx';

const byId = (item) => item.id;

// New rows arrive at the top, where the user should see them.
const STAY_AT_TOP = {disabled: true};

const PAGE_ROWS = 200;

// FlashList lays out every row that it is given. On a covered screen, where rows have no height,
// it also draws them all and takes the end as reached.
const usePages = (items) => {
  const navigation = useNavigation();
  const [count, setCount] = useState(PAGE_ROWS);
  return {
    data: useMemo(() => items.slice(0, count), [items, count]),
    onEndReachedThreshold: 3,
    onEndReached: () =>
      count < items.length && navigation.isFocused() && setCount(count + PAGE_ROWS),
  };
};

/**
 * Rows of any number, of which only the visible ones are drawn. It fills its parent, so use it in
 * a `<Screen scroll={false}>` or a `<SheetModal tall>`.
 */
const List = ({items, renderRow, keyOf = byId, loading, empty, header, ...props}) => {
  const styles = useStyles();
  const pages = usePages(items);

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
      {...pages}
      keyExtractor={keyOf}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={STAY_AT_TOP}
      ListHeaderComponent={header}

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
