import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layoutStyles} from '../../css/layoutStyles.js';
import {Banner, ChipGroup} from '../index.js';

/** The verdict, and once anything has been accepted, the choice of which list is `shown`. */
const QualitySummary = ({result, shown, onShow}) => {
  const {t} = useTranslation();
  const count = result.open.length;
  return (
    <View style={layoutStyles.page}>
      <Banner
        tone={count > 0 ? 'warning' : 'success'}
        title={count > 0 ? t('quality.issues', {count}) : t('quality.noIssues')}
        message={t('quality.checked', {count: result.pointCount})}
      />
      {result.accepted.length > 0 ? (
        <ChipGroup
          hideLabel
          label={t('common.show')}
          options={['open', 'accepted'].map((value) => ({
            value,
            label: t(`quality.lists.${value}`, {total: result[value].length}),
          }))}
          value={shown}
          onChange={onShow}
        />
      ) : null}
    </View>
  );
};

export default QualitySummary;
