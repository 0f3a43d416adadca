import {useTranslation} from 'react-i18next';
import {checkDifferences} from '../../survey/totalStation/checks.js';
import {formatDateTime} from '../../utils/dates.js';
import {Card, Section, Stack, Text} from '../index.js';
import SightDifferences from './SightDifferences.jsx';

const CheckHistory = ({solved}) => {
  const {t} = useTranslation();
  const {checks} = solved.setup;
  if (!solved.station || !checks?.length) return null;
  return (
    <Section title={t('setup.checks')}>
      {[...checks].reverse().map((check) => (
        <Card key={check.at}>
          <Stack gap="xs">
            <Text variant="label">{formatDateTime(check.at)}</Text>
            <SightDifferences differences={checkDifferences(solved, check)} />
          </Stack>
        </Card>
      ))}
    </Section>
  );
};

export default CheckHistory;
