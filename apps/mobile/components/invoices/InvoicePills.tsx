import type { InvoiceHeading, InvoiceStatus } from '@ffm/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pile } from '@/components/ui/Flex';
import { StatusPill } from '@/components/ui/StatusPill';
import type { Tone } from '@/styles/theme';

export const INVOICE_TONES: Record<InvoiceStatus | 'test', Tone> = {
  authorized: 'success',
  cancelled: 'danger',
  denied: 'danger',
  unconfirmed: 'warning',
  test: 'warning',
};

/** An invoice's status, and what else keeps it out of the purchases. */
export function InvoicePills({ invoice: { status, isTest, kind } }: { invoice: InvoiceHeading }): ReactElement {
  const { t } = useTranslation();
  // A test environment's authorization means nothing, so it gets no green pill.
  const showsStatus = !(isTest && status === 'authorized');
  return (
    <Pile gap="xs" align="flex-end">
      {showsStatus && <StatusPill tone={INVOICE_TONES[status]} label={t(`invoices.statuses.${status}`)} />}
      {isTest && <StatusPill tone={INVOICE_TONES.test} label={t('invoices.statuses.test')} />}
      {kind !== 'purchase' && <StatusPill tone="info" label={t(`invoices.kinds.${kind}`)} />}
    </Pile>
  );
}
