import type { Pnl } from '@ffm/models';
import { useReport } from '@/hooks/core/useReport';
import type { Loaded } from '@/hooks/core/useServerData';
import { pnlService } from '@/services/entities/pnl';

export function usePnl(): Loaded<Pnl> {
  return useReport({ name: 'pnl', topics: ['ledger', 'sales'], load: (query) => pnlService.get({ query }) });
}
