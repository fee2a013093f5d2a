import { toCentavos, type Money, type Pnl, type PnlAccount } from '@ffm/models';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SummaryBox } from '@/components/data/SummaryBox';
import { ValueRow } from '@/components/data/ValueRow';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { useFormat } from '@/hooks/core/useFormat';
import { space, themedStyles } from '@/styles/theme';
import { signedName } from './signedName';

/** Groups open to categories, categories to accounts, and an account to its transactions. */
export function Statement({ pnl }: { pnl: Pnl }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  return (
    <Card style={styles.card}>
      {pnl.groups.map(({ level1, total, categories }) => (
        <View key={level1} style={styles.group}>
          <Branch name={t(`ledger.groups.${level1}`)} total={total} isGroup>
            {categories.map((category) => (
              <Branch key={category.name} name={category.name} total={category.total}>
                {category.accounts.map((account) => (
                  <AccountLine key={account.accountId} account={account} />
                ))}
              </Branch>
            ))}
            {categories.length === 0 && (
              <AppText variant="small" color="soft" style={styles.nothing}>
                {t('ledger.empty')}
              </AppText>
            )}
          </Branch>
        </View>
      ))}
      <Row accessible wrap justify="space-between" style={styles.result}>
        <AppText variant="heading">{t('ledger.pnl.result')}</AppText>
        <AppText variant="heading" color={toCentavos(pnl.result) < 0 ? 'danger' : 'success'} figures>
          {format.money(pnl.result)}
        </AppText>
      </Row>
    </Card>
  );
}

interface BranchProps {
  name: string;
  total: Money;
  isGroup?: boolean;
  children: ReactNode;
}

function Branch({ name, total, isGroup, children }: BranchProps): ReactElement {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const variant = isGroup ? 'body' : 'small';
  return (
    <>
      <Tappable aria-expanded={open} onPress={() => setOpen(!open)} style={[styles.line, !isGroup && styles.category]}>
        <Row gap="xs">
          <Icon name={open ? 'chevron-down' : 'chevron-forward'} size={16} />
          <AppText variant={variant} strong grow>
            {name}
          </AppText>
          <AppText variant={variant} strong figures>
            {useFormat().money(total)}
          </AppText>
        </Row>
      </Tappable>
      {open && children}
    </>
  );
}

function AccountLine({ account }: { account: PnlAccount }): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role="link"
      onPress={() => router.push({ pathname: '/transactions', params: { accountId: account.accountId } })}
      style={[styles.line, styles.account]}
    >
      <Row>
        <AppText variant="small" color="primary" grow>
          {signedName(account)}
        </AppText>
        <AppText variant="small" color="primary" figures>
          {useFormat().money(account.total)}
        </AppText>
      </Row>
    </Tappable>
  );
}

export function RecordedSales({ total }: { total: Money }): ReactElement {
  const { t } = useTranslation();
  return (
    <SummaryBox>
      <ValueRow label={t('ledger.pnl.recordedSales')} value={useFormat().money(total)} strong />
      <AppText variant="caption" color="soft">
        {t('ledger.pnl.recordedSalesNote')}
      </AppText>
    </SummaryBox>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  group: { paddingVertical: space.xs, borderBottomWidth: 1, borderColor: palette.border },
  line: { paddingHorizontal: space.md, paddingVertical: space.xs },
  category: { paddingLeft: space.xxl },
  account: { paddingLeft: space.xxl + space.xl },
  nothing: { paddingLeft: space.xxxl, paddingBottom: space.sm },
  result: { paddingHorizontal: space.md, paddingVertical: space.lg, backgroundColor: palette.tint },
}));
