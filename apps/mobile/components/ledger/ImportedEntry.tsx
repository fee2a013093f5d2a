import type { Transaction } from '@ffm/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ValueRow } from '@/components/data/ValueRow';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useFormat } from '@/hooks/core/useFormat';

export function ImportedEntry({ entry }: { entry: Transaction }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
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
        <Notice text={t('ledger.errors.transaction_imported')} />
      </ScrollBody>
    </Screen>
  );
}
