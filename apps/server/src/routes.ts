import { alertRoutes } from './alerts/routes';
import { deliveryRoutes } from './delivery/routes';
import { fileRoutes } from './files/templates';
import { healthRoutes } from './http/health';
import type { Route } from './http/route';
import { importRoutes } from './imports/routes';
import { invoiceRoutes } from './invoices/routes';
import { ledgerRoutes } from './ledger/routes';
import { salesRoutes } from './sales/routes';

// prettier-ignore
export const routes: Route[] = [
  ...alertRoutes,
  ...deliveryRoutes,
  ...fileRoutes,
  ...healthRoutes,
  ...importRoutes,
  ...invoiceRoutes,
  ...ledgerRoutes,
  ...salesRoutes,
];
