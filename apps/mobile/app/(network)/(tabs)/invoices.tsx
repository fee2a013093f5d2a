import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InvoiceCard } from '@/components/invoices/InvoiceCard';
import { InvoiceSearch } from '@/components/invoices/InvoiceSearch';
import { InvoiceTotals } from '@/components/invoices/InvoiceTotals';
import { NoInvoices } from '@/components/invoices/NoInvoices';
import { ListScreen } from '@/components/layout/ListScreen';
import { useCan } from '@/hooks/core/useAccess';
import { useCompanyChoices } from '@/hooks/core/useCompanies';
import { useSettled } from '@/hooks/core/useSettled';
import { useInvoiceList } from '@/hooks/invoices/useInvoices';
import { clearInvoiceSearch, useInvoiceSearch } from '@/stores/invoiceSearch';

function openImports(): void {
  router.push('/imports?kind=invoice');
}

export default function InvoicesTab(): ReactElement {
  const { t } = useTranslation();
  const canImport = useCan('import');
  const { nameOf } = useCompanyChoices();
  const { search, status } = useInvoiceSearch();
  const settledSearch = useSettled(search);
  const query = useInvoiceList(settledSearch, status);
  // The next user or network starts with none.
  useEffect(() => clearInvoiceSearch, []);

  return (
    <ListScreen
      title={t('invoices.title')}
      query={query}
      toolbar={<InvoiceSearch />}
      header={({ summary }) => summary && summary.count > 0 && <InvoiceTotals summary={summary} />}
      items={({ items }) => items}
      keyOf={({ id }) => id}
      renderItem={(invoice) => (
        <InvoiceCard
          testID="invoice-card"
          invoice={invoice}
          companyName={nameOf(invoice.companyId)}
          onPress={() => router.push(`/invoices/${invoice.id}`)}
        />
      )}
      empty={<NoInvoices onShowAll={settledSearch.trim() || status ? clearInvoiceSearch : undefined} />}
      add={canImport && { label: t('invoices.import'), icon: 'cloud-upload-outline', onPress: openImports }}
    />
  );
}
