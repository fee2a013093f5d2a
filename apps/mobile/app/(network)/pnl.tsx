import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/buttons/AppButton';
import { NothingImported } from '@/components/data/NothingImported';
import { DataScreen } from '@/components/layout/DataScreen';
import { RecordedSales, Statement } from '@/components/ledger/Statement';
import { usePnl } from '@/hooks/ledger/usePnl';

export default function PnlScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <DataScreen title={t('menu.rows.pnl')} query={usePnl()}>
      {(pnl) => (
        <>
          {pnl.groups.some(({ categories }) => categories.length > 0) ? (
            <Statement pnl={pnl} />
          ) : (
            <NothingImported
              kind="ledger"
              icon="calculator-outline"
              title={t('ledger.empty')}
              text={t('ledger.pnl.emptyText')}
            >
              <AppButton
                label={t('ledger.entry.add')}
                icon="add"
                onPress={() => router.push('/transactions/create')}
                writes
              />
            </NothingImported>
          )}
          <RecordedSales total={pnl.recordedSales} />
        </>
      )}
    </DataScreen>
  );
}
