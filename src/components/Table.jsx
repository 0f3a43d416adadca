import {StyleSheet, View} from 'react-native';
import {makeStyles} from '../context/ThemeContext.jsx';
import {SPACE} from '../css/theme.js';
import Text from './Text.jsx';

/**
 * A few rows of figures. A column is `{title, text(row), tone(row), flex, align}`. The first is
 * set left and the others right.
 */
const Table = ({label, columns, rows}) => {
  const styles = useStyles();
  const cells = (render) =>
    columns.map((column, i) => (
      <Text
        key={i}
        align={column.align ?? (i === 0 ? 'left' : 'right')}
        maxFontSizeMultiplier={1.3}
        style={[styles.cell, {flex: column.flex ?? 1}]}
        {...render(column)}
      />
    ));

  return (
    <View role="table" aria-label={label}>
      <View role="row" style={styles.row}>
        {cells(({title}) => ({
          role: 'columnheader',
          variant: 'caption',
          tone: 'muted',
          children: title,
        }))}
      </View>
      {rows.map((row, i) => (
        <View key={i} role="row" style={[styles.row, styles.ruled]}>
          {cells(({text, tone}) => ({
            role: 'cell',
            variant: 'small',
            tone: tone?.(row),
            children: text(row),
          }))}
        </View>
      ))}
    </View>
  );
};

const useStyles = makeStyles(({colors}) => ({
  row: {flexDirection: 'row', gap: SPACE.sm, paddingVertical: SPACE.sm},
  ruled: {borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border},
  cell: {minWidth: 0},
}));

export default Table;
