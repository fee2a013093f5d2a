import type { Centavos, ImportBatch, ImportKind, LocalDate } from '@ffm/models';
import type { Timestamp } from '../../local-time';

export interface ImportTables {
  import_batches: {
    id: string;
    network_id: string;
    kind: ImportKind;
    file_name: string;
    file_count: number;
    status: ImportBatch['status'];
    rows_ok: number;
    rows_failed: number;
    rows_duplicate: number;
    rows_ignored: number;
    total: Centavos;
    first_date: LocalDate | null;
    last_date: LocalDate | null;
    created_by: string | null;
    created_at: Timestamp;
  };
  /** The companies of a committed or undone batch. */
  import_batch_companies: { network_id: string; batch_id: string; company_id: string };
  /** What a preview will save, kept until it is committed or goes stale. `company_ids` is a JSON array. */
  import_payloads: { batch_id: string; network_id: string; company_ids: string; payload: Uint8Array };
}
