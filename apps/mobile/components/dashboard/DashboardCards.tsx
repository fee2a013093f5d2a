import type { Dashboard } from '@ffm/models';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '@/components/layout/Columns';
import { MenuRow } from '@/components/ui/MenuRow';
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
  const { t } = useTranslation();
  const { hasSales, baseline, ranking, targets, types, units } = dashboard;
  const maySetTargets = useCan('editTargets');
  const movers = moversOf(hasComparison(baseline) && ranking.length > 1 ? ranking : []);
  // One company has nothing to be ranked against, and its targets come first.
  const isOneCompany = types.length === 1 && types[0]?.companyCount === 1;
  const only = isOneCompany ? ranking[0] : undefined;
  const targetsCard = (targets.length > 0 || (hasSales && maySetTargets)) && (
    <TargetsCard targets={targets} unnamed={isOneCompany} />
  );
  return (
    <>
      <SalesCard dashboard={dashboard} testID="dashboard">
        {hasSales && <UnitsReported units={units} />}
      </SalesCard>
      {isEmpty(dashboard) && ranking.length === 0 && <NextStep dashboard={dashboard} />}
      {isOneCompany ? targetsCard : types.length > 0 && <TypeCards dashboard={dashboard} />}
      {hasSales && <ReportLinks />}
      {only && (
        <MenuRow
          icon="pie-chart-outline"
          label={t('dashboard.links.mix')}
          onPress={() => router.push(`/breakdown/${only.companyId}`)}
        />
      )}
      {isOneCompany ? (
        <TypeCards dashboard={dashboard} />
      ) : (
        <Columns>
          {ranking.length > 0 && <RankingCard dashboard={dashboard} />}
          {movers.rises.length + movers.falls.length > 0 && <MoversCard {...movers} />}
          {targetsCard}
        </Columns>
      )}
    </>
  );
}
