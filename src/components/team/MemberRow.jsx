import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext.jsx';
import {IconButton, MenuModal} from '../index.js';
import PersonRow from './PersonRow.jsx';
import RolePill, {ROLE_TONES} from './RolePill.jsx';

/** With `actions`, from `useMemberActions`, the row has a menu. */
const MemberRow = ({member, actions}) => {
  const {t} = useTranslation();
  const isMe = member.userId === useServices().uid;
  const [open, setOpen] = useState(false);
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
    <>
      <PersonRow
        person={member}
        title={isMe ? t('members.you', {name}) : name}
        tone={ROLE_TONES[role]}
        accessory={
          actions && (
            <IconButton
              icon="ellipsis-vertical"
              tone="muted"
              label={t('members.menu', {name})}
              onPress={() => setOpen(true)}
            />
          )
        }>
        <RolePill role={role} />
      </PersonRow>
      {open && actions ? (
        <MenuModal title={name} items={items} onClose={() => setOpen(false)} />
      ) : null}
    </>
  );
};

export default MemberRow;
