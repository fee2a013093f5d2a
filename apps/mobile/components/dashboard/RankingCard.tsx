import type { Dashboard } from '@ffm/models';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangePill } from '@/components/data/ChangePill';
import { TitledCard } from '@/components/ui/Card';
import { Pile } from '@/components/ui/Flex';
import { useFormat } from '@/hooks/core/useFormat';
import { hasComparison } from '@/utils/dashboard';
import { CompanyLine } from './CompanyLine';

const PLACES_SHOWN = 7;

export function RankingCard({ dashboard: { ranking, baseline } }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <TitledCard
      testID="ranking"
      icon="podium-outline"
      title={t('dashboard.ranking')}
      onOpen={() => router.push('/breakdown')}
    >
      <Pile gap="none">
        {ranking.slice(0, PLACES_SHOWN).map(({ companyId, name, total, change }, index) => (
          <CompanyLine key={companyId} companyId={companyId} name={name} place={index + 1} detail={format.money(total)}>
            {hasComparison(baseline) && <ChangePill change={change} />}
          </CompanyLine>
        ))}
      </Pile>
    </TitledCard>
  );
}
