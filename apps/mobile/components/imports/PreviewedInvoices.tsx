import type { PreviewedInvoice } from '@ffm/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconLine, RecordCard } from '@/components/data/RecordCard';
import { Section } from '@/components/data/Section';
import { ValueRow } from '@/components/data/ValueRow';
import { InvoicePills } from '@/components/invoices/InvoicePills';
import { Pile } from '@/components/ui/Flex';
import { useCompanyChoices } from '@/hooks/core/useCompanies';
import { useFormat } from '@/hooks/core/useFormat';
import { ShortList } from './ShortList';

/** The invoices that a commit would add or update. Duplicates are among the errors. */
export function PreviewedInvoices({ invoices }: { invoices: PreviewedInvoice[] }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { nameOf } = useCompanyChoices();
  const incoming = invoices.filter(({ outcome }) => outcome !== 'duplicate');
  if (incoming.length === 0) return null;

  const renderInvoice = (invoice: PreviewedInvoice): ReactElement => (
    <RecordCard testID="previewed-invoice" title={invoice.issuerName} aside={<InvoicePills invoice={invoice} />}>
      <Pile gap="xs">
        <IconLine
          icon="document-text-outline"
          text={t('invoices.numbered', { number: invoice.number, series: invoice.series })}
        />
        <IconLine icon="business-outline" text={nameOf(invoice.companyId) ?? ''} />
        {invoice.outcome === 'update' && <IconLine icon="sync-outline" text={t('imports.preview.updatesInvoice')} />}
        <ValueRow label={format.date(invoice.issueDate)} value={format.money(invoice.totalValue)} strong />
      </Pile>
    </RecordCard>
  );
  return (
    <Section title={t('imports.preview.invoices', { count: incoming.length, number: format.number(incoming.length) })}>
      <ShortList items={incoming} renderItem={renderInvoice} />
    </Section>
  );
}
