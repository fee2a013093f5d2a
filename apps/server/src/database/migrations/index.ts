import type { SchemaChange } from '../columns';
import { createAccountTables } from './0001-accounts';
import { createImportTables } from './0002-imports';
import { createAlertTables } from './0005-alerts';

/** Applied in the order of their names. A released one never changes. */
export const schemaChanges: Record<string, SchemaChange> = {
  '0001-accounts': createAccountTables,
  '0002-imports': createImportTables,
  '0005-alerts': createAlertTables,
};
