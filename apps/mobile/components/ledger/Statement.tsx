import { toCentavos, type Money, type Pnl, type PnlAccount } from '@ffm/models';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SummaryBox } from '@/components/data/SummaryBox';
import { ValueRow } from '@/components/data/ValueRow';
import { AppText, type AppTextProps } from '@/components/ui/AppText';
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
      <Row accessible wrap justify="flex-end" style={styles.result}>
        <AppText variant="heading" style={styles.name}>
          {t('ledger.pnl.result')}
        </AppText>
        <AppText variant="heading" color={toCentavos(pnl.result) < 0 ? 'danger' : 'success'} figures>
          {format.money(pnl.result)}
        </AppText>
      </Row>
    </Card>
  );
}

/** A name with its total on the right, or under it where the name would have to break. */
function Figure({ name, total, ...text }: { name: string; total: Money } & AppTextProps): ReactElement {
  const styles = useStyles();
  return (
    <Row grow wrap gap="none" justify="flex-end" style={styles.figure}>
      <AppText {...text} style={styles.name}>
        {name}
      </AppText>
      <AppText {...text} figures>
        {useFormat().money(total)}
      </AppText>
    </Row>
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
  return (
    <>
      <Tappable aria-expanded={open} onPress={() => setOpen(!open)} style={[styles.line, !isGroup && styles.category]}>
        <Row gap="xs">
          <Icon name={open ? 'chevron-down' : 'chevron-forward'} size={16} />
          <Figure name={name} total={total} variant={isGroup ? 'body' : 'small'} strong />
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
        <Figure name={signedName(account)} total={account.total} variant="small" color="primary" />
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
  figure: { columnGap: space.sm },
  name: { flexGrow: 1, flexShrink: 1 },
  category: { paddingLeft: space.xxl },
  account: { paddingLeft: space.xxl + space.xl },
  nothing: { paddingLeft: space.xxxl, paddingBottom: space.sm },
  result: { paddingHorizontal: space.md, paddingVertical: space.lg, backgroundColor: palette.tint },
}));
