import type { InvoiceHeading } from '@ffm/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountCard } from '@/components/data/AmountCard';
import { useFormat } from '@/hooks/core/useFormat';
import { InvoicePills } from './InvoicePills';

export function isVoid({ status }: InvoiceHeading): boolean {
  return status === 'cancelled' || status === 'denied';
}

interface Props {
  invoice: InvoiceHeading;
  companyName: string | undefined;
  /** What an import would do to it. */
  change?: string;
  onPress?: () => void;
  testID: string;
}

export function InvoiceCard({ invoice, companyName, change, ...card }: Props): ReactElement {
  const { t } = useTranslation();
  const { issuerName, number, series, issueDate, totalValue } = invoice;
  return (
    <AmountCard
      {...card}
      title={issuerName}
      aside={<InvoicePills invoice={invoice} />}
      lines={[
        ['document-text-outline', t('invoices.numbered', { number, series })],
        ['business-outline', companyName],
        ['sync-outline', change],
      ]}
      date={useFormat().date(issueDate)}
      amount={totalValue}
      isVoid={isVoid(invoice)}
    />
  );
}
