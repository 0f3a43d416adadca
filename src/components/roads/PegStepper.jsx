import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layoutStyles} from '../../css/layoutStyles.js';
import {joinParts} from '../../utils/format.js';
import {IconButton, PickerButton, Row} from '../index.js';

/** The station of a `usePeg()`, between Previous and Next. */
const PegStepper = ({peg, label, done, disabled, onEdit}) => {
  const {t} = useTranslation();
  const step = (station) => ({
    variant: 'filled',
    disabled: disabled || station == null,
    onPress: () => peg.change({station}),
  });
  return (
    <Row>
      <IconButton icon="chevron-back" label={t('road.previousStation')} {...step(peg.previous)} />
      <View style={layoutStyles.grow}>
        <PickerButton
          compact
          label={joinParts(label, done && t('road.staked'))}
          text={joinParts(peg.labelOf(peg.station), peg.keyPoint)}
          disabled={disabled}
          onPress={onEdit}
        />
      </View>
      <IconButton icon="chevron-forward" label={t('road.nextStation')} {...step(peg.next)} />
    </Row>
  );
};

export default PegStepper;
