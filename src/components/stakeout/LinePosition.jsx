import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {roadOf} from '../../survey/roads/road.js';
import {describeBeyond, formatOffset} from '../../utils/describeStake.js';
import {formatMetres} from '../../utils/format.js';
import {Figure, Row} from '../index.js';

/** Where the pole is along and beside a line. */
const LinePosition = ({guide, line}) => {
  const {t} = useTranslation();
  const place = useStore(guide, ({reading}) => reading?.target.onLine);
  const beyond = describeBeyond(t, roadOf(line), place);
  return (
    <Row equal>
      <Figure
        label={beyond ?? t('lineStake.along')}
        value={formatMetres(place?.station)}
        tone={beyond ? 'warning' : undefined}
      />
      <Figure label={t('coordinate.offset')} value={formatOffset(t, place?.offset)} />
    </Row>
  );
};

export default LinePosition;
