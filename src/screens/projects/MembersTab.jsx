import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, EmptyState, Hint, Page, Section} from '../../components/index.js';
import InviteModal from '../../components/projects/InviteModal.jsx';
import MemberRow from '../../components/projects/MemberRow.jsx';
import PendingInvites from '../../components/projects/PendingInvites.jsx';
import {useInvites} from '../../hooks/projects/useInvites.js';
import {useMemberActions} from '../../hooks/projects/useMemberActions.js';
import {useAccess} from '../../hooks/useAccess.js';

const leads = ({role}) => role === 'lead';

const leadsFirst = (a, b) => leads(b) - leads(a) || a.displayName.localeCompare(b.displayName);

const MembersTab = ({project, members}) => {
  const {t} = useTranslation();
  const {isLead} = useAccess(project.id);
  const invites = useInvites(project, members.length);
  const actions = useMemberActions(project);
  const [inviting, setInviting] = useState(false);
  const hasSpareLead = members.filter(leads).length > 1;
  const canChange = (member) => isLead && (hasSpareLead || !leads(member));

  if (project.pending || members.length === 0) {
    return (
      <Page>
        <EmptyState
          icon="people"
          title={t('members.emptyTitle')}
          message={t('members.emptyMessage')}
        />
      </Page>
    );
  }

  return (
    <>
      <Page
        footer={
          isLead && (
            <Button
              icon="person-add"
              title={t('members.invite')}
              onPress={() => setInviting(true)}
            />
          )
        }>
        <Section title={t('members.total', {count: members.length})}>
          <Card flush>
            {[...members].sort(leadsFirst).map((member) => (
              <MemberRow
                key={member.userId}
                member={member}
                actions={canChange(member) ? actions : null}
              />
            ))}
          </Card>
        </Section>
        {isLead ? (
          <PendingInvites {...invites} />
        ) : (
          <Hint align="center">{t('members.onlyLeads')}</Hint>
        )}
      </Page>
      {inviting ? <InviteModal onInvite={invites.send} onClose={() => setInviting(false)} /> : null}
    </>
  );
};

export default MembersTab;
