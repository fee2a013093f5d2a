import { ledgerAccountEndpoints, pnlEndpoints, transactionEndpoints } from '@ffm/models';
import { route, type Route } from '../http/route';
import { filterOf } from '../http/scope';
import { newId } from '../ids';
import { createAccount, readChart, removeAccount, updateAccount } from './chart';
import { listTransactions, readTransaction } from './entries';
import { removeEntry, saveEntry, updateEntry } from './manual-entries';
import { readPnl } from './pnl';

export const ledgerRoutes: Route[] = [
  route(ledgerAccountEndpoints.list, async ({ db, scope }) => ({ items: await readChart(db, scope) })),
  route(ledgerAccountEndpoints.create, ({ run, scope, body }) => run(createAccount, { scope, fields: body })),
  route(ledgerAccountEndpoints.update, ({ run, scope, params, body }) =>
    run(updateAccount, { scope, id: params.id, changes: body }),
  ),
  route(ledgerAccountEndpoints.remove, ({ run, scope, params }) => run(removeAccount, { scope, id: params.id })),

  route(pnlEndpoints.get, ({ db, scope, query }) => readPnl(db, filterOf(scope, query))),

  route(transactionEndpoints.list, ({ db, scope, query }) => listTransactions(db, filterOf(scope, query), query)),
  route(transactionEndpoints.get, ({ db, scope, params }) => readTransaction(db, scope, params.id)),
  route(transactionEndpoints.create, ({ run, scope, body: { id = newId(), ...fields } }) =>
    run(saveEntry, { scope, id, fields }),
  ),
  route(transactionEndpoints.update, ({ run, scope, params, body }) =>
    run(updateEntry, { scope, id: params.id, changes: body }),
  ),
  route(transactionEndpoints.remove, ({ run, scope, params }) => run(removeEntry, { scope, id: params.id })),
];
