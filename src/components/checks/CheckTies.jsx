import {useTranslation} from 'react-i18next';
import {useReview} from '../../hooks/checks/useChecks.js';
import {Card, Section} from '../index.js';
import CheckRow from './CheckRow.jsx';

/** The checks that were made before and after a shot. */
const CheckTies = ({point}) => {
  const {t} = useTranslation();
  const {brackets} = useReview();
  const bracket = brackets.find(({shots}) => shots.some((shot) => shot.point.id === point.id));
  const roles = ['before', 'after'].filter((role) => bracket?.[role]);
  if (roles.length === 0) return null;
  return (
    <Section title={t('checks.list')}>
      <Card flush>
        {roles.map((role) => (
          <CheckRow key={role} role={t(`checks.${role}`)} point={bracket[role].point} />
        ))}
      </Card>
    </Section>
  );
};

export default CheckTies;
