import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext.jsx';
import PersonRow from '../account/PersonRow.jsx';
import {MenuButton} from '../index.js';
import RolePill, {ROLE_TONES} from './RolePill.jsx';

/** With `actions`, from `useMemberActions`, the row has a menu. */
const MemberRow = ({member, actions}) => {
  const {t} = useTranslation();
  const isMe = member.userId === useServices().uid;
  const {displayName: name, role} = member;
  const otherRole = role === 'lead' ? 'member' : 'lead';

  const items = [
    {
      icon: 'swap-vertical',
      label: t(`members.make.${otherRole}`),
      detail: t(`members.roleDetails.${otherRole}`),
      onPress: () => actions.setRole(member, otherRole),
    },
    isMe
      ? {icon: 'exit', tone: 'danger', label: t('projects.leave'), onPress: () => actions.leave()}
      : {
          icon: 'person-remove',
          tone: 'danger',
          label: t('members.remove'),
          onPress: () => actions.remove(member),
        },
  ];

  return (
    <PersonRow
      person={member}
      title={isMe ? t('members.you', {name}) : name}
      tone={ROLE_TONES[role]}
      accessory={actions && <MenuButton name={name} items={items} />}>
      <RolePill role={role} />
    </PersonRow>
  );
};

export default MemberRow;
