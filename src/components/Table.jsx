import {StyleSheet, View} from 'react-native';
import {makeStyles} from '../context/ThemeContext.jsx';
import {layoutStyles} from '../css/layoutStyles.js';
import {SPACE} from '../css/theme.js';
import Text from './Text.jsx';

const Cell = ({column: {flex = 1}, index, ...props}) => (
  <Text
    align={index === 0 ? 'left' : 'right'}
    maxFontSizeMultiplier={1.3}
    style={[layoutStyles.grow, {flex}]}
    {...props}
  />
);

/**
 * A few rows of figures. A column is `{title, text(row), tone(row), flex}`. The first is
 * set left and the others right.
 */
const Table = ({label, columns, rows}) => {
  const styles = useStyles();
  return (
    <View role="table" aria-label={label}>
      <View role="row" style={styles.row}>
        {columns.map((column, i) => (
          <Cell
            key={i}
            role="columnheader"
            variant="caption"
            tone="muted"
            column={column}
            index={i}>
            {column.title}
          </Cell>
        ))}
      </View>
      {rows.map((row, line) => (
        <View key={line} role="row" style={[styles.row, styles.ruled]}>
          {columns.map((column, i) => (
            <Cell
              key={i}
              role="cell"
              variant="small"
              tone={column.tone?.(row)}
              column={column}
              index={i}>
              {column.text(row)}
            </Cell>
          ))}
        </View>
      ))}
    </View>
  );
};

const useStyles = makeStyles(({colors}) => ({
  row: {flexDirection: 'row', gap: SPACE.sm, paddingVertical: SPACE.sm},
  ruled: {borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border},
}));

export default Table;
