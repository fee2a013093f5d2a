import type { Transaction } from '@ffm/models';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/buttons/AppButton';
import { ValueRow } from '@/components/data/ValueRow';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useCan } from '@/hooks/core/useAccess';
import { useFormat } from '@/hooks/core/useFormat';

export function ImportedEntry({ entry }: { entry: Transaction }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const canImport = useCan('import');
  return (
    <Screen title={t('ledger.entry.title')} width="form">
      <ScrollBody width="form">
        <Card>
          <AppText strong selectable>
            {entry.description || entry.accountName}
          </AppText>
          <ValueRow label={t('ledger.entry.amount')} value={format.money(entry.amount)} strong />
          <ValueRow label={t('ledger.entry.direction')} value={t(`ledger.directions.${entry.direction}`)} />
          <ValueRow label={t('ledger.entry.date')} value={format.date(entry.date)} />
          <ValueRow label={t('ledger.entry.account')} value={`${entry.accountCode} ${entry.accountName}`} />
          <ValueRow label={t('common.company')} value={entry.companyName} />
        </Card>
        <Notice text={t('ledger.errors.transaction_imported')}>
          {canImport && (
            <AppButton
              variant="outline"
              label={t('ledger.entry.openImport')}
              onPress={() => router.push(`/imports/${entry.importBatchId}`)}
            />
          )}
        </Notice>
      </ScrollBody>
    </Screen>
  );
}
