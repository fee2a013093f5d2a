import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/buttons/AppButton';
import { InvoiceView } from '@/components/invoices/InvoiceView';
import { WhenLoaded } from '@/components/layout/DataScreen';
import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/States';
import { useInvoice } from '@/hooks/invoices/useInvoices';
import { codeOf } from '@/utils/errors';

export default function InvoiceRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useInvoice(id);

  if (codeOf(query.error) === 'not_found') {
    return (
      <Screen title={t('invoices.invoice')}>
        <EmptyState icon="document-outline" title={t('invoices.gone.title')} text={t('invoices.gone.text')}>
          <AppButton
            variant="outline"
            label={t('invoices.gone.action')}
            onPress={() => router.dismissTo('/invoices')}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <WhenLoaded title={t('invoices.invoice')} query={query}>
      {(invoice) => <InvoiceView key={invoice.id} invoice={invoice} query={query} />}
    </WhenLoaded>
  );
}
