import type { InvoiceStatus } from '@ffm/models';
import { create } from 'zustand';

interface InvoiceSearch {
  search: string;
  status: InvoiceStatus | undefined;
}

export const useInvoiceSearch = create<InvoiceSearch>(() => ({ search: '', status: undefined }));

/** Whatever sends the user to the list for certain invoices calls this, lest an old search hide them. */
export function clearInvoiceSearch(): void {
  useInvoiceSearch.setState(useInvoiceSearch.getInitialState());
}
