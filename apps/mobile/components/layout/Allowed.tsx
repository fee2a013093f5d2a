import type { Permission } from '@ffm/models';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/States';
import { useCan } from '@/hooks/core/useAccess';
import { Screen } from './Screen';

/** Wraps a screen that a link could open for a role that may not use it. */
export function Allowed({ to, children }: { to: Permission; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  if (useCan(to)) return children;
  return (
    <Screen title={t('common.appName')}>
      <EmptyState icon="lock-closed-outline" title={t('common.notAllowed')} />
    </Screen>
  );
}
