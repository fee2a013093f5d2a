import type { Member } from '@ffm/models';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconLine, RecordCard } from '@/components/data/RecordCard';
import { StatusPill } from '@/components/ui/StatusPill';
import { useCompanyChoices } from '@/hooks/core/useCompanies';
import { useSession } from '@/stores/session';

const tones = { active: 'success', pending: 'warning', expired: 'danger' } as const;

function standingOf({ inviteExpiresAt }: Member): keyof typeof tones {
  if (inviteExpiresAt === null) return 'active';
  return Date.parse(inviteExpiresAt) > Date.now() ? 'pending' : 'expired';
}

export function MemberCard(member: Member): ReactElement {
  const { t } = useTranslation();
  const { summarize } = useCompanyChoices();
  const { id, email, displayName, role, allCompanies, companyIds } = member;
  const isSelf = useSession(({ me }) => me?.user.email === email);
  const name = displayName ?? email;
  const standing = standingOf(member);
  return (
    <RecordCard
      title={isSelf ? t('members.you', { name }) : name}
      aside={<StatusPill tone={tones[standing]} label={t(`members.status.${standing}`)} />}
      onPress={() => router.push(`/members/${id}`)}
    >
      {displayName ? <IconLine icon="mail-outline" text={email} /> : null}
      <IconLine icon="person-outline" text={t(`common.roles.${role}`)} />
      <IconLine
        icon="business-outline"
        text={allCompanies || companyIds.length > 0 ? summarize(companyIds) : t('members.noCompanies')}
      />
    </RecordCard>
  );
}
