import type { LedgerAccount } from '@ffm/models';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RecordCard } from '@/components/data/RecordCard';
import { AppText } from '@/components/ui/AppText';
import { Pile, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { StatusPill } from '@/components/ui/StatusPill';
import { Tappable } from '@/components/ui/Tappable';
import { useHasLargeText } from '@/styles/theme';
import { signedName } from './signedName';

interface Props {
  accounts: [LedgerAccount, ...LedgerAccount[]];
  editable: boolean;
}

export function CategoryCard({ accounts, editable }: Props): ReactElement {
  const { t } = useTranslation();
  const [{ level1, level2 }] = accounts;
  const isLarge = useHasLargeText();
  const Line = editable ? Tappable : View;
  return (
    <RecordCard
      title={level2}
      aside={<StatusPill label={t(`ledger.groups.${level1}`)} tone={level1 === 'revenue' ? 'success' : 'info'} />}
    >
      <Pile gap={editable && !isLarge ? 'none' : 'sm'}>
        {accounts.map((account) => (
          <Line key={account.id} {...(editable && { onPress: () => router.push(`/accounts/${account.id}`) })}>
            <Row>
              <AppText variant="small" color="soft" figures>
                {account.code}
              </AppText>
              <AppText variant="small" color={account.archived ? 'soft' : 'text'} grow>
                {signedName(account)}
              </AppText>
              {account.archived && <StatusPill label={t('ledger.chart.archived')} />}
              {editable && <Icon name="chevron-forward" size={16} color="soft" />}
            </Row>
          </Line>
        ))}
      </Pile>
    </RecordCard>
  );
}
