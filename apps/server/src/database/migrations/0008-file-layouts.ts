import { ownedBy, required, type SchemaKit } from '../columns';

export async function createFileLayoutTables({ table, text }: SchemaKit): Promise<void> {
  await table('file_layouts')
    .addColumn('network_id', text, ownedBy('networks'))
    .addColumn('kind', text, required)
    .addColumn('signature', text, required)
    .addColumn('choice', text, required)
    .addPrimaryKeyConstraint('file_layouts_key', ['network_id', 'kind', 'signature'])
    .execute();
}
