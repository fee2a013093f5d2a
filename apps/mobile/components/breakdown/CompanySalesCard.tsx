import type { Breakdown } from '@ffm/models';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { establishmentIcons } from '@/components/dashboard/establishmentIcons';
import { IconLine, RecordCard } from '@/components/data/RecordCard';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useFormat } from '@/hooks/core/useFormat';

interface Props {
  company: Breakdown['companies'][number];
  /** The leader's share, whose bar is full. */
  topShare: number;
}

export function CompanySalesCard({ company, topShare }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { companyId, name, establishmentType, total, tickets, averageTicket, share } = company;
  const details = [
    t(`common.establishmentTypes.${establishmentType}`),
    t('dashboard.ticketCount', { count: tickets, figure: format.number(tickets) }),
    t('dashboard.breakdown.average', { amount: format.money(averageTicket) }),
  ];
  return (
    <RecordCard
      title={name}
      aside={<Icon name="chevron-forward" size={18} color="soft" />}
      onPress={() => router.push(`/breakdown/${companyId}`)}
    >
      <Row justify="space-between" wrap>
        <AppText variant="heading">{format.money(total)}</AppText>
        <AppText variant="small" color="soft" figures>
          {format.percent(share)}
        </AppText>
      </Row>
      <ProgressBar fraction={topShare > 0 ? share / topShare : 0} />
      <IconLine icon={establishmentIcons[establishmentType]} text={details.join(' · ')} />
    </RecordCard>
  );
}
