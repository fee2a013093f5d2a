import type { Dashboard } from '@ffm/models';
import type { ReactElement } from 'react';
import { Columns } from '@/components/layout/Columns';
import { useCan } from '@/hooks/core/useAccess';
import { hasComparison, isEmpty, moversOf } from '@/utils/dashboard';
import { MoversCard } from './MoversCard';
import { NextStep } from './NextStep';
import { RankingCard } from './RankingCard';
import { ReportLinks } from './ReportLinks';
import { SalesCard } from './SalesCard';
import { TargetsCard } from './TargetsCard';
import { TypeCards } from './TypeCards';
import { UnitsReported } from './UnitsReported';

export function DashboardCards({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { hasSales, baseline, ranking, targets, types, units } = dashboard;
  const maySetTargets = useCan('editTargets');
  const movers = moversOf(hasComparison(baseline) && ranking.length > 1 ? ranking : []);
  return (
    <>
      <SalesCard dashboard={dashboard} testID="dashboard">
        {hasSales && <UnitsReported units={units} />}
      </SalesCard>
      {isEmpty(dashboard) && ranking.length === 0 && <NextStep dashboard={dashboard} />}
      {types.length > 0 && <TypeCards dashboard={dashboard} />}
      {hasSales && <ReportLinks />}
      <Columns>
        {ranking.length > 0 && <RankingCard dashboard={dashboard} />}
        {movers.rises.length + movers.falls.length > 0 && <MoversCard {...movers} />}
        {(targets.length > 0 || (hasSales && maySetTargets)) && <TargetsCard targets={targets} />}
      </Columns>
    </>
  );
}
