import { directionSchema } from '@ffm/models';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChoiceSheet } from '@/components/dialogs/ChoiceSheet';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Flex';
import { useAccountChoices } from '@/hooks/ledger/useChart';
import type { Narrowing } from '@/hooks/ledger/useTransactions';
import { space } from '@/styles/theme';

interface Props {
  value: Narrowing;
  onChange: (narrowing: Narrowing) => void;
}

export function TransactionFilters({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const accounts = useAccountChoices();
  const accountId = value.accountId ?? '';
  return (
    <Row wrap gap="none" style={styles.bar}>
      <Row style={styles.account}>
        <Chip
          kind="menu"
          label={accounts.find((account) => account.value === accountId)?.label ?? t('ledger.entry.account')}
          selected={accountId !== ''}
          onPress={() => setOpen(true)}
        />
      </Row>
      <Row role="radiogroup" aria-label={t('ledger.entry.direction')} gap="xs" style={styles.whole}>
        {[undefined, ...directionSchema.options].map((direction) => (
          <Chip
            key={direction ?? 'all'}
            label={t(`ledger.list.${direction ?? 'all'}`)}
            selected={direction === value.direction}
            onPress={() => onChange({ ...value, direction })}
          />
        ))}
      </Row>
      {open && (
        <ChoiceSheet
          title={t('ledger.entry.account')}
          options={[{ value: '', label: t('ledger.list.allAccounts') }, ...accounts]}
          value={accountId}
          onChange={(chosen) => onChange({ ...value, accountId: chosen || undefined })}
          onClose={() => setOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { columnGap: space.xs },
  // With large text the directions move under it, instead of squeezing it out.
  account: { flexGrow: 1, flexShrink: 1, flexBasis: 84, minWidth: 0 },
  whole: { flexShrink: 0 },
});
