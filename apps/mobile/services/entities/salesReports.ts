import { salesReportEndpoints } from '@ffm/models';
import { serviceFor } from '@/services/core/client';

export const salesReportService = serviceFor(salesReportEndpoints);
