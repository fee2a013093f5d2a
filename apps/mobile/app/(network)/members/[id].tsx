import type { Invite } from '@ffm/models';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WhenLoaded } from '@/components/layout/DataScreen';
import { Screen } from '@/components/layout/Screen';
import { InviteReady } from '@/components/members/InviteReady';
import { MemberForm } from '@/components/members/MemberForm';
import { EmptyState } from '@/components/ui/States';
import { useMembers } from '@/hooks/members/useMembers';
import { describeCode } from '@/utils/errors';

export default function OneMember(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMembers();
  const [invite, setInvite] = useState<Invite>();
  const member = query.data?.items.find((one) => one.id === id);
  if (invite) return <InviteReady {...invite} />;
  if (member) return <MemberForm member={member} onInvited={setInvite} />;
  const title = t('menu.rows.members');
  return (
    <WhenLoaded title={title} query={query}>
      {() => (
        <Screen title={title}>
          <EmptyState icon="people-outline" title={describeCode('not_found')} />
        </Screen>
      )}
    </WhenLoaded>
  );
}
