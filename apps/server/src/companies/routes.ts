import { companyEndpoints, terminalEndpoints } from '@ffm/models';
import { route, type Route } from '../http/route';
import { createCompany, listCompanies, readCompany, removeCompany, updateCompany } from './companies';
import { createTerminal, listTerminals, removeTerminal, updateTerminal } from './terminals';
import { companyHasData } from './usage';

export const companyRoutes: Route[] = [
  route(companyEndpoints.list, async ({ db, scope }) => ({ items: await listCompanies(db, scope) })),
  route(companyEndpoints.get, async ({ db, scope, params: { id } }) => ({
    ...(await readCompany(db, { scope, id })),
    hasData: await companyHasData(db, scope.networkId, id),
  })),
  route(companyEndpoints.create, ({ run, scope, body }) => run(createCompany, { scope, fields: body })),
  route(companyEndpoints.update, ({ run, scope, params, body }) =>
    run(updateCompany, { ...params, scope, change: body }),
  ),
  route(companyEndpoints.remove, ({ run, scope, params, query }) => run(removeCompany, { ...params, ...query, scope })),

  route(terminalEndpoints.list, async ({ db, scope, params }) => ({
    items: await listTerminals(db, { ...params, scope }),
  })),
  route(terminalEndpoints.create, ({ run, scope, params, body }) =>
    run(createTerminal, { ...params, scope, fields: body }),
  ),
  route(terminalEndpoints.update, ({ run, scope, params, body }) =>
    run(updateTerminal, { ...params, scope, change: body }),
  ),
  route(terminalEndpoints.remove, ({ run, scope, params }) => run(removeTerminal, { ...params, scope })),
];
