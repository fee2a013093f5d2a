import type { PreviewedEvent, PreviewedInvoice } from '@ffm/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountCard } from '@/components/data/AmountCard';
import { IconLine, RecordCard } from '@/components/data/RecordCard';
import { Section } from '@/components/data/Section';
import { InvoiceCard } from '@/components/invoices/InvoiceCard';
import { StatusPill } from '@/components/ui/StatusPill';
import { useCompanyChoices } from '@/hooks/core/useCompanies';
import { useFormat } from '@/hooks/core/useFormat';
import { ShortList } from './ShortList';

/** The invoices that a commit would add or update. */
export function PreviewedInvoices({ invoices }: { invoices: PreviewedInvoice[] }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { nameOf } = useCompanyChoices();
  const incoming = invoices.filter(({ outcome }) => outcome !== 'duplicate');
  if (incoming.length === 0) return null;

  const renderInvoice = (invoice: PreviewedInvoice): ReactElement => (
    <InvoiceCard
      testID="previewed-invoice"
      invoice={invoice}
      companyName={nameOf(invoice.companyId)}
      change={invoice.outcome === 'update' ? t('imports.preview.updatesInvoice') : undefined}
    />
  );
  return (
    <Section title={t('imports.preview.invoices', { count: incoming.length, number: format.number(incoming.length) })}>
      <ShortList items={incoming} renderItem={renderInvoice} />
    </Section>
  );
}

function EventCard({ event: { accessKey, kind, text, invoice } }: { event: PreviewedEvent }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { nameOf } = useCompanyChoices();
  const cancels = kind === 'cancellation';
  const card = {
    testID: 'previewed-event',
    aside: <StatusPill tone={cancels ? 'danger' : 'info'} label={t(`imports.preview.eventKinds.${kind}`)} />,
  };
  if (!invoice) {
    return (
      <RecordCard {...card} title={t('imports.preview.awaitedInvoice')}>
        <IconLine icon="key-outline" text={accessKey.replace(/.{4}(?=.)/g, '$& ')} />
      </RecordCard>
    );
  }
  return (
    <AmountCard
      {...card}
      title={invoice.issuerName}
      lines={[
        ['document-text-outline', t('invoices.numbered', { number: invoice.number, series: invoice.series })],
        ['business-outline', nameOf(invoice.companyId)],
        ['chatbox-ellipses-outline', text],
      ]}
      date={format.date(invoice.issueDate)}
      amount={invoice.totalValue}
      isVoid={cancels}
    />
  );
}

/** The cancellations, correction letters and other events of an upload, each with the invoice that it touches. */
export function PreviewedEvents({ events }: { events: PreviewedEvent[] }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (events.length === 0) return null;
  return (
    <Section title={t('imports.preview.events', { count: events.length, number: format.number(events.length) })}>
      <ShortList items={events} renderItem={(event) => <EventCard event={event} />} />
    </Section>
  );
}
