import { invoiceEndpoints, type InvoiceListItem } from '@ffm/models';
import { download, serviceFor } from '@/services/core/client';

export const invoiceService = serviceFor(invoiceEndpoints);

export function saveInvoiceXml({ id, accessKey }: InvoiceListItem): Promise<void> {
  return download(
    invoiceEndpoints.xml,
    { params: { id } },
    { name: `${accessKey}-nfe.xml`, mimeType: 'application/xml' },
  );
}
