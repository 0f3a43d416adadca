import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useUser} from '../../context/AccountContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {displayNameInput} from '../../utils/teamInputs.js';
import PersonRow from '../account/PersonRow.jsx';
import {Card, IconButton, Pill, SingleFieldModal} from '../index.js';

const ProfileCard = () => {
  const {t} = useTranslation();
  const {team} = useServices();
  const user = useUser();
  const [editing, setEditing] = useState(false);
  return (
    <Card flush>
      <PersonRow
        large
        person={user}
        accessory={
          <IconButton
            icon="create-outline"
            tone="brand"
            label={t('settings.changeName')}
            onPress={() => setEditing(true)}
          />
        }>
        {user.certified ? (
          <Pill tone="success" label={t('account.certified')} />
        ) : (
          <Pill tone="warning" label={t('account.pending')} />
        )}
      </PersonRow>
      {editing ? (
        <SingleFieldModal
          title={t('settings.changeName')}
          label={t('account.displayName')}
          hint={t('account.displayNameHint')}
          icon="person-outline"
          autoCapitalize="words"
          value={user.displayName}
          input={displayNameInput}
          onSave={team.rename}
          onClose={() => setEditing(false)}
        />
      ) : null}
    </Card>
  );
};

export default ProfileCard;
