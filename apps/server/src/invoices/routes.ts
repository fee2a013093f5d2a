import { invoiceEndpoints } from '@ffm/models';
import { route, type Route } from '../http/route';
import { filterOf } from '../http/scope';
import { downloadInvoice, readInvoice } from './detail';
import { listInvoices } from './list';

export const invoiceRoutes: Route[] = [
  route(invoiceEndpoints.list, ({ db, scope, query }) => listInvoices(db, filterOf(scope, query), query)),
  route(invoiceEndpoints.get, ({ db, scope, params }) => readInvoice(db, scope, params.id)),
  route(invoiceEndpoints.xml, ({ db, scope, params }) => downloadInvoice(db, scope, params.id)),
];
