import {StyleSheet, View} from 'react-native';
import {layoutStyles} from '../css/layoutStyles.js';
import {SPACE} from '../css/theme.js';
import Hint from './Hint.jsx';
import Icon from './Icon.jsx';
import IconDisc from './IconDisc.jsx';
import Text from './Text.jsx';
import Touchable from './Touchable.jsx';

/**
 * A row of a card or list. `trailing` is part of the row, such as a pill; `accessory` is a
 * control of its own beside it.
 */
const ListRow = ({
  icon,
  tone,
  leading,
  title,
  subtitle,
  trailing,
  accessory,
  chevron = true,
  ...props
}) => {
  const Body = props.onPress ? Touchable : View;
  return (
    <View style={[styles.row, accessory && styles.withAccessory]}>
      <Body style={[styles.row, layoutStyles.grow, styles.body]} {...props}>
        {icon ? <IconDisc name={icon} tone={tone} /> : leading}
        <View style={layoutStyles.grow}>
          <Text variant="strong" numberOfLines={3}>
            {title}
          </Text>
          {subtitle ? <Hint>{subtitle}</Hint> : null}
        </View>
        {trailing}
        {props.onPress && chevron && !accessory ? (
          <Icon name="chevron-forward" size={18} tone="muted" />
        ) : null}
      </Body>
      {accessory}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  withAccessory: {paddingRight: SPACE.sm},
  body: {gap: SPACE.md, minHeight: 56, paddingHorizontal: SPACE.lg, paddingVertical: 10},
});

export default ListRow;
