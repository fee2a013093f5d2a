import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/layout/ListScreen';
import { MemberCard } from '@/components/members/MemberCard';
import { EmptyState } from '@/components/ui/States';
import { useMembers } from '@/hooks/members/useMembers';

export default function Members(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t('menu.rows.members')}
      filter={false}
      query={useMembers()}
      items={({ items }) => items}
      keyOf={({ id }) => id}
      renderItem={(member) => <MemberCard {...member} />}
      add={{ label: t('members.invite'), onPress: () => router.push('/members/create') }}
      empty={<EmptyState icon="people-outline" title={t('members.emptyTitle')} />}
    />
  );
}
