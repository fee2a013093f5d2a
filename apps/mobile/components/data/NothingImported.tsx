import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/buttons/AppButton';
import type { IconName } from '@/components/ui/Icon';
import { EmptyState } from '@/components/ui/States';
import { useCan } from '@/hooks/core/useAccess';

interface Props {
  kind: 'sales' | 'ledger';
  icon: IconName;
  title: string;
  text: string;
  /** Another way forward, for every role. */
  children?: ReactElement;
}

/** An empty report, with a way to the import for those who may use it. */
export function NothingImported({ kind, children, ...state }: Props): ReactElement {
  const { t } = useTranslation();
  const canImport = useCan('import');
  return (
    <EmptyState {...state}>
      {children}
      {canImport && (
        <AppButton
          label={t(`reports.import.${kind}`)}
          icon="cloud-upload-outline"
          variant="outline"
          onPress={() => router.push({ pathname: '/imports', params: { kind } })}
          writes
        />
      )}
    </EmptyState>
  );
}
