import { alertRoutes } from './alerts/routes';
import { authRoutes } from './auth/routes';
import { companyRoutes } from './companies/routes';
import { deliveryRoutes } from './delivery/routes';
import { fileRoutes } from './files/templates';
import { healthRoutes } from './http/health';
import type { Route } from './http/route';
import { importRoutes } from './imports/routes';
import { invoiceRoutes } from './invoices/routes';
import { ledgerRoutes } from './ledger/routes';
import { meRoutes } from './me/routes';
import { memberRoutes } from './members/routes';
import { networkRoutes } from './networks/routes';
import { salesRoutes } from './sales/routes';

// prettier-ignore
export const routes: Route[] = [
  ...alertRoutes,
  ...authRoutes,
  ...companyRoutes,
  ...deliveryRoutes,
  ...fileRoutes,
  ...healthRoutes,
  ...importRoutes,
  ...invoiceRoutes,
  ...ledgerRoutes,
  ...meRoutes,
  ...memberRoutes,
  ...networkRoutes,
  ...salesRoutes,
];
