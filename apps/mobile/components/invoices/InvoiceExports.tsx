import type { InvoiceDetail } from '@ffm/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/buttons/AppButton';
import { IconButton } from '@/components/buttons/IconButton';
import { Row } from '@/components/ui/Flex';
import { useInvoiceExports } from '@/hooks/invoices/useInvoices';
import { useOnline } from '@/stores/connection';

/** Print and XML, as icons or with their labels. Printing needs no connection. */
export function InvoiceExports({ invoice, labelled }: { invoice: InvoiceDetail; labelled: boolean }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const { print, saveXml } = useInvoiceExports(invoice);
  const buttons = [
    { icon: 'print-outline', label: t('invoices.print'), onPress: print.attempt, disabled: print.busy },
    {
      icon: 'share-outline',
      label: t('invoices.saveXml'),
      onPress: saveXml.attempt,
      disabled: saveXml.busy || !online,
    },
  ] as const;
  return (
    <Row gap={labelled ? 'sm' : 'none'}>
      {buttons.map((button) =>
        labelled ? (
          <AppButton key={button.icon} variant="plain" {...button} />
        ) : (
          <IconButton key={button.icon} {...button} />
        ),
      )}
    </Row>
  );
}
