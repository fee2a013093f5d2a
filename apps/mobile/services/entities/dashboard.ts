import { dashboardEndpoints, salesReportEndpoints } from '@ffm/models';
import { serviceFor } from '@/services/core/client';

export const dashboardService = serviceFor({ ...dashboardEndpoints, breakdown: salesReportEndpoints.breakdown });
