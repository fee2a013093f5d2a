import { MAX_INVOICE_SEARCH, type InvoiceDetail, type InvoicePage, type InvoiceStatus } from '@ffm/models';
import { describeDanfe, printableDanfe } from '@ffm/nfe/danfe';
import { usePagedList, type Paged } from '@/hooks/core/usePagedList';
import { useServerData, type Loaded } from '@/hooks/core/useServerData';
import { useWrite, type Write } from '@/hooks/core/useWrite';
import { printPage } from '@/services/core/printer';
import { invoiceService, saveInvoiceXml } from '@/services/entities/invoices';

export function useInvoiceList(typed: string, status: InvoiceStatus | undefined): Paged<InvoicePage> {
  const search = typed.trim().slice(0, MAX_INVOICE_SEARCH) || undefined;
  return usePagedList({
    name: 'invoices',
    topics: ['invoices'],
    params: { search, status },
    // Each word typed would otherwise push a report out of the offline cache.
    offline: search === undefined,
    load: ({ filter, cursor }) => invoiceService.list({ query: { ...filter, cursor, search, status } }),
  });
}

export function useInvoice(id: string): Loaded<InvoiceDetail> {
  return useServerData({
    name: 'invoice',
    topics: ['invoices'],
    params: id,
    load: () => invoiceService.get({ params: { id } }),
  });
}

export function useInvoiceExports(invoice: InvoiceDetail): Record<'print' | 'saveXml', Write<void, void>> {
  return {
    print: useWrite([], () => printPage(printableDanfe(describeDanfe(invoice.document)))),
    saveXml: useWrite([], () => saveInvoiceXml(invoice)),
  };
}
