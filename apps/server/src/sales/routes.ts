import { dashboardEndpoints, productEndpoints, salesEndpoints, salesReportEndpoints } from '@ffm/models';
import { route, type Route } from '../http/route';
import { filterOf } from '../http/scope';
import { localTimeOf } from '../local-time';
import { storeFedSales } from './feed';
import { listMixedSourceDays } from './mixed-source-days';
import { findProduct, setProductCosts } from './products';
import { annualComparison, dailyReport, periodComparison, periodReport, yearRange } from './reports/bi';
import { breakdownReport } from './reports/breakdown';
import { dashboardReport } from './reports/dashboard';
import { hourlyReport } from './reports/hourly';
import { productsReport } from './reports/products';

const MAX_FEED_BYTES = 5 * 1024 * 1024;

export const salesRoutes: Route[] = [
  route(dashboardEndpoints.get, ({ db, scope, query }) =>
    dashboardReport(db, filterOf(scope, query), Date.now(), query.preset),
  ),
  route(salesReportEndpoints.breakdown, ({ db, scope, query }) =>
    breakdownReport(db, filterOf(scope, query), query.establishmentType),
  ),
  route(salesReportEndpoints.hourly, ({ db, scope, query }) => hourlyReport(db, filterOf(scope, query))),
  route(salesReportEndpoints.annual, ({ db, scope, query }) => {
    const yearB = query.yearB ?? Number((query.to ?? localTimeOf(Date.now(), scope.timeZone).date).slice(0, 4));
    const filter = filterOf(scope, { ...yearRange(yearB), companyIds: query.companyIds });
    return annualComparison(db, filter, query.yearA ?? yearB - 1, yearB);
  }),
  route(salesReportEndpoints.between, ({ db, scope, query }) =>
    periodComparison(db, filterOf(scope, query), { from: query.fromB, to: query.toB }),
  ),
  route(salesReportEndpoints.period, ({ db, scope, query }) => periodReport(db, filterOf(scope, query))),
  route(salesReportEndpoints.daily, ({ db, scope, query }) => dailyReport(db, filterOf(scope, query))),

  route(productEndpoints.list, ({ db, scope, query }) => productsReport(db, filterOf(scope, query), query)),
  route(productEndpoints.get, ({ db, scope, params }) => findProduct(db, scope, params.id)),
  route(productEndpoints.update, ({ run, scope, params, body }) =>
    run(setProductCosts, { scope, id: params.id, costs: body }),
  ),

  route(salesEndpoints.feed, ({ run, scope, body }) => run(storeFedSales, { scope, sales: body.sales }), {
    bodyLimit: MAX_FEED_BYTES,
  }),
  route(salesEndpoints.mixedSourceDays, ({ db, scope }) => listMixedSourceDays(db, scope)),
];
