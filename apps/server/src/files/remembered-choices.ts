import type { TableChoice, TableKind } from '@ffm/models';
import type { Db } from '../database/schema';
import type { CompanyScope } from '../http/scope';
import type { Writing } from '../workers/tasks';

export async function loadRememberedChoices(db: Db, scope: CompanyScope, kind: TableKind): Promise<TableChoice[]> {
  const rows = await db
    .selectFrom('file_layouts')
    .select('choice')
    .where('network_id', '=', scope.networkId)
    .where('kind', '=', kind)
    .execute();
  return rows.map(({ choice }) => JSON.parse(choice) as TableChoice);
}

/** What a choice leaves out keeps its earlier value. */
export async function rememberChoices(
  { tx }: Writing,
  scope: CompanyScope,
  kind: TableKind,
  choices: TableChoice[],
): Promise<void> {
  for (const { signature, ...picked } of choices) {
    if (Object.keys(picked).length === 0) continue;
    const earlier = (await loadRememberedChoices(tx, scope, kind)).find((choice) => choice.signature === signature);
    const choice = JSON.stringify({ ...earlier, signature, ...picked });
    await tx
      .insertInto('file_layouts')
      .values({ network_id: scope.networkId, kind, signature, choice })
      .onConflict((conflict) => conflict.columns(['network_id', 'kind', 'signature']).doUpdateSet({ choice }))
      .execute();
  }
}
