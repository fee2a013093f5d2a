import { establishmentTypeSchema } from '@ffm/models';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BreakdownSummary } from '@/components/breakdown/BreakdownSummary';
import { CompanySalesCard } from '@/components/breakdown/CompanySalesCard';
import { QuietPeriod } from '@/components/data/QuietPeriod';
import { establishmentIcons } from '@/components/dashboard/establishmentIcons';
import { ListScreen } from '@/components/layout/ListScreen';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Flex';
import { useBreakdown } from '@/hooks/dashboard/useBreakdown';

export default function CompanyBreakdown(): ReactElement {
  const { t } = useTranslation();
  const type = establishmentTypeSchema.safeParse(useLocalSearchParams().type).data;
  const query = useBreakdown(type);
  const topShare = query.data?.companies[0]?.share ?? 0;
  return (
    <ListScreen
      title={t('menu.rows.breakdown')}
      query={query}
      toolbar={
        type && (
          <Row>
            <Chip
              kind="removable"
              icon={establishmentIcons[type]}
              label={t(`common.establishmentTypes.${type}`)}
              onPress={() => router.setParams({ type: undefined })}
            />
          </Row>
        )
      }
      header={(breakdown) => <BreakdownSummary breakdown={breakdown} />}
      items={({ companies }) => companies}
      keyOf={({ companyId }) => companyId}
      renderItem={(company) => <CompanySalesCard company={company} topShare={topShare} />}
      empty={<QuietPeriod />}
    />
  );
}
