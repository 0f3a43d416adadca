import {useTranslation} from 'react-i18next';
import {mustBeSite} from '../../survey/localization/draft.js';
import {crsLabel} from '../../utils/describeCrs.js';
import {Card, ChipGroup, SwitchRow} from '../index.js';

const LocalizationOptions = ({frame, draft, result, onChange}) => {
  const {t} = useTranslation();
  const site = result?.localization.site;
  return (
    <>
      <Card flush>
        <SwitchRow
          title={t('localization.holdScale')}
          subtitle={t('localization.holdScaleHint')}
          value={draft.holdScale}
          onChange={(holdScale) => onChange({holdScale})}
        />
      </Card>
      {result?.fit.planCount > 0 && !mustBeSite(frame) ? (
        <ChipGroup
          label={t('localization.knownAreIn')}
          hint={t(site ? 'localization.siteHint' : 'localization.gridHint')}
          value={site}
          options={[
            {value: false, label: crsLabel(t, frame.crsId)},
            {value: true, label: crsLabel(t, null)},
          ]}
          onChange={(value) => onChange({site: value})}
        />
      ) : null}
    </>
  );
};

export default LocalizationOptions;
