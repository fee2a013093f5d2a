import { INVOICE_TAXES, toCentavos, type InvoiceSummary, type InvoiceTax } from '@ffm/models';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SummaryBox } from '@/components/data/SummaryBox';
import { ValueRow } from '@/components/data/ValueRow';
import { AppText } from '@/components/ui/AppText';
import { Pile, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { useFormat } from '@/hooks/core/useFormat';
import { space, useHasLargeText } from '@/styles/theme';

const TAX_NAMES: Record<InvoiceTax, string> = {
  icms: 'ICMS',
  icmsSt: 'ICMS ST',
  ipi: 'IPI',
  pis: 'PIS',
  cofins: 'COFINS',
  ibs: 'IBS',
  cbs: 'CBS',
  is: 'IS',
};

/** The count, value and taxes of the whole filter. The taxes open into one line each. */
export function InvoiceTotals({ summary }: { summary: InvoiceSummary }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const isLarge = useHasLargeText();
  const { purchases, uncounted } = summary;
  const counted = (count: number): { count: number; number: string } => ({ count, number: format.number(count) });
  const charged = INVOICE_TAXES.filter((tax) => toCentavos(purchases.taxes[tax]) !== 0);
  const apart = (['returns', 'entryNotes'] as const).filter((kind) => summary[kind].count > 0);

  return (
    <SummaryBox>
      <ValueRow
        strong
        label={t('invoices.summary.purchases', counted(purchases.count))}
        value={format.money(purchases.value)}
      />
      {charged.length > 0 && (
        <Tappable aria-expanded={open} onPress={() => setOpen(!open)} style={!isLarge && styles.taxes}>
          <Row wrap justify="space-between">
            <Row gap="xs">
              <AppText variant="small" color="primary">
                {t('invoices.summary.taxes')}
              </AppText>
              <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} />
            </Row>
            <AppText variant="small" figures style={styles.total}>
              {format.money(purchases.taxTotal)}
            </AppText>
          </Row>
        </Tappable>
      )}
      {open && (
        <Pile gap="xs" style={styles.each}>
          {charged.map((tax) => (
            <ValueRow key={tax} label={TAX_NAMES[tax]} value={format.money(purchases.taxes[tax])} />
          ))}
        </Pile>
      )}
      {apart.map((kind) => (
        <ValueRow
          key={kind}
          label={t(`invoices.summary.${kind}`, counted(summary[kind].count))}
          value={format.money(summary[kind].value)}
        />
      ))}
      {uncounted > 0 && (
        <AppText variant="caption" color="soft">
          {t('invoices.summary.uncounted', counted(uncounted))}
        </AppText>
      )}
    </SummaryBox>
  );
}

const styles = StyleSheet.create({
  taxes: { marginVertical: -space.md },
  total: { marginLeft: 'auto' },
  each: { paddingLeft: space.md },
});
