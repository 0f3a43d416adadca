import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useCheckResult} from '../../hooks/checks/useChecks.js';
import {formatDateTime} from '../../utils/dates.js';
import {joinParts} from '../../utils/format.js';
import {ListRow, Pill} from '../index.js';

const CheckRow = ({point, role, onOpen}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const passed = useCheckResult(point)?.passed;

  const handlePress = () => {
    onOpen?.();
    navigation.push('CheckResult', {pointId: point.id});
  };

  return (
    <ListRow
      title={joinParts(role, point.name)}
      subtitle={formatDateTime(point.createdAt)}
      trailing={
        passed == null ? null : (
          <Pill
            tone={passed ? 'success' : 'danger'}
            label={t(passed ? 'checks.passed' : 'checks.failed')}
          />
        )
      }
      onPress={handlePress}
    />
  );
};

export default CheckRow;
