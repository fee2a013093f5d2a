import { deliveryEndpoints } from '@ffm/models';
import { route, type Route } from '../http/route';
import { filterOf } from '../http/scope';
import { storeFedOrders } from './feed';
import { readDeliveryReport } from './report';

const MAX_FEED_BYTES = 1024 * 1024;

export const deliveryRoutes: Route[] = [
  route(deliveryEndpoints.report, ({ db, scope, query }) => readDeliveryReport(db, filterOf(scope, query))),
  route(deliveryEndpoints.feed, ({ run, scope, body }) => run(storeFedOrders, { scope, orders: body.orders }), {
    bodyLimit: MAX_FEED_BYTES,
  }),
];
