import type { Centavos, DateRange, ImportKind, TargetSpan } from '@ffm/models';

/** What happened, as it is stored. It is put into words at each reading, in the reader's language. */
export type AlertFacts = { period: DateRange | null } & (
  | { type: 'sales_target_reached'; span: TargetSpan; target: Centavos }
  | {
      type: 'invoice_received' | 'invoice_cancelled';
      /** Null when the alert covers several invoices. */
      invoice: { id: string; number: string; issuerName: string } | null;
    }
  | { type: 'delivery_cancelled'; platform: string; externalId: string }
  | {
      type: 'import_finished';
      kind: ImportKind;
      /** For the uploader only, since a file's name may tell of companies that others do not see. */
      fileName: string | null;
      /** How many more files the upload had. */
      otherFiles?: number;
    }
);

/** One company's share of an alert. A reader is told the sum over the companies that they see at the time. */
export interface CompanyFigures {
  companyId: string;
  count: number;
  total: Centavos;
}
