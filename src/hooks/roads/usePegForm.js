import {boolean, object, string} from 'yup';
import {readStation} from '../../survey/roads/stationText.js';
import {INTERVAL_INPUT, OFFSET_INPUT, typedRoadStation} from '../../utils/roadInputs.js';
import {useForm} from '../useForm.js';
import {useStationStyle} from './useStationStyle.js';

/** The form for a `usePeg()`. Offset and order are in it only where the peg has them. */
export const usePegForm = (peg, onSaved) => {
  const [style] = useStationStyle();
  const {road, intervalM, withKeyPoints, offset, order} = peg;
  const staking = offset != null;
  const label = peg.labelOf(peg.station);
  return useForm({
    schema: object({
      station: typedRoadStation(road, style),
      intervalM: INTERVAL_INPUT,
      withKeyPoints: boolean(),
      ...(staking && {offset: OFFSET_INPUT, order: string()}),
    }),
    initialValues: {station: label, intervalM, withKeyPoints, ...(staking && {offset, order})},
    onSubmit: async (values) => {
      const station =
        values.station === label ? peg.station : readStation(road, values.station, style);
      await peg.change({...values, station});
      onSaved();
    },
  });
};
