import { sql } from 'kysely';
import type { SchemaKit } from '../columns';

/** Previews are now packed another way. Nothing of an open one is saved yet, so its file is simply uploaded again. */
export async function dropOpenPreviews({ db }: SchemaKit): Promise<void> {
  await sql`delete from import_batches where status = 'previewed'`.execute(db);
}
