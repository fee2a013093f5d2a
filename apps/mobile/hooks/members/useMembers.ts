import type { Invite, InviteFields, Member } from '@ffm/models';
import { useTranslation } from 'react-i18next';
import { useServerData, type Loaded } from '@/hooks/core/useServerData';
import { useWrite, type Write } from '@/hooks/core/useWrite';
import { memberService } from '@/services/entities/accounts';
import { askToConfirm } from '@/stores/overlays';
import { goBack } from '@/utils/navigation';

export function useMembers(): Loaded<{ items: Member[] }> {
  return useServerData({ name: 'members', topics: ['members'], load: () => memberService.list() });
}

/** Without an id it invites. */
export function useMemberSave(id: string | undefined, onInvited: (invite: Invite) => void): Write<InviteFields, void> {
  return useWrite(['members'], (body: InviteFields) =>
    id ? memberService.update({ params: { id }, body }).then(goBack) : memberService.invite({ body }).then(onInvited),
  );
}

export function useInviteRenewal(id: string, onInvited: (invite: Invite) => void): Write<void, void> {
  return useWrite(['members'], () => memberService.renewInvite({ params: { id } }).then(onInvited));
}

export function useRevocation({ id, email, displayName, status }: Member): Write<void, void> & { label: string } {
  const { t } = useTranslation();
  const label = t(status === 'pending' ? 'members.withdraw' : 'members.revoke');
  const revoke = useWrite(['members'], async () => {
    const title = t('members.revokeTitle', { name: displayName ?? email });
    const text = t(status === 'pending' ? 'members.withdrawText' : 'members.revokeText');
    if (!(await askToConfirm({ title, text, confirmLabel: label, cancelLabel: t('common.back'), danger: true })))
      return;
    await memberService.revoke({ params: { id } });
    goBack();
  });
  return { ...revoke, label };
}
