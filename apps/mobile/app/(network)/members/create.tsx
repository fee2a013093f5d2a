import type { Invite } from '@ffm/models';
import { useState, type ReactElement } from 'react';
import { InviteReady } from '@/components/members/InviteReady';
import { MemberForm } from '@/components/members/MemberForm';

export default function NewMember(): ReactElement {
  const [invite, setInvite] = useState<Invite>();
  return invite ? <InviteReady {...invite} /> : <MemberForm onInvited={setInvite} />;
}
