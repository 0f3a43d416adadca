import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {useAccess} from '../useAccess.js';
import {useAction} from '../useAction.js';
import {useOnline} from '../useOnline.js';

/** A project's pending invites, which only leads see. They are read again when someone joins. */
export const useInvites = (project, memberCount) => {
  const {t} = useTranslation();
  const {team} = useServices();
  const {toast} = useDialogs();
  const projectId = project.id;
  const {isLead} = useAccess(projectId);
  const online = useOnline();
  const {data, error, refetch} = useQuery({
    queryKey: ['invites', projectId, memberCount],
    queryFn: () => team.listInvites(projectId),
    enabled: isLead && online && !project.pending,
    placeholderData: keepPreviousData,
  });

  const send = async ({email, role}) => {
    const invite = await team.invite({projectId, email, role});
    refetch();
    toast(t('members.invited', invite));
  };

  const [cancel, cancelling] = useAction(async ({email}) => {
    await team.cancelInvite({projectId, email});
    await refetch();
    toast(t('members.inviteCancelled'));
  });

  return {pending: data ?? [], error, refetch, send, cancel, cancelling};
};
