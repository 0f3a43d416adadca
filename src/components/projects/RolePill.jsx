import {useTranslation} from 'react-i18next';
import {Pill} from '../index.js';

export const ROLE_TONES = {lead: 'brand', member: 'info'};

const RolePill = ({role}) => {
  const {t} = useTranslation();
  return <Pill label={t(`members.roles.${role}`)} tone={ROLE_TONES[role]} />;
};

export default RolePill;
