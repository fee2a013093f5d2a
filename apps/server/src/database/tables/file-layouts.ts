import type { TableKind } from '@ffm/models';

export interface FileLayoutTables {
  /** The columns and formats picked for files with one header. `choice` is a `TableChoice` as JSON. */
  file_layouts: { network_id: string; kind: TableKind; signature: string; choice: string };
}
