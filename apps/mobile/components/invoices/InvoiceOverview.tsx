import type { InvoiceDetail } from '@ffm/models';
import { joinPresent } from '@ffm/nfe/danfe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount } from '@/components/data/AmountCard';
import { AppText } from '@/components/ui/AppText';
import { Pile, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Tappable } from '@/components/ui/Tappable';
import { useCompanyChoices } from '@/hooks/core/useCompanies';
import { useFormat } from '@/hooks/core/useFormat';
import { space } from '@/styles/theme';
import { describeCode } from '@/utils/errors';
import { isVoid } from './InvoiceCard';
import { InvoicePills } from './InvoicePills';
import { countPriceRises } from './PriceCheck';

interface Props {
  invoice: InvoiceDetail;
  onShowItems: () => void;
  onShowPrices: () => void;
}

/** The total and status at a glance, then what a reader must know and the sheet may not say. */
export function InvoiceOverview({ invoice, onShowItems, onShowPrices }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { nameOf } = useCompanyChoices();
  const correction = invoice.timeline.find(({ kind, standing }) => kind === 'correction' && standing);
  const rises = countPriceRises(invoice);
  return (
    <Pile gap="sm">
      <Row wrap justify="space-between">
        <Amount variant="headline" amount={invoice.totalValue} isVoid={isVoid(invoice)} />
        <InvoicePills invoice={invoice} />
      </Row>
      <Row wrap>
        <AppText variant="small" color="soft" style={styles.place}>
          {joinPresent([format.date(invoice.issueDate), nameOf(invoice.companyId)], ' · ')}
        </AppText>
        <Tappable onPress={onShowItems} style={styles.jump}>
          <Row gap="xs">
            <AppText variant="small" color="primary" strong>
              {t('invoices.itemCount', { count: invoice.document.items.length })}
            </AppText>
            <Icon name="arrow-down" size={16} />
          </Row>
        </Tappable>
      </Row>
      {correction && (
        <Notice icon="create-outline" text={t('invoices.correctionNotice', { text: correction.text ?? '' })} />
      )}
      {invoice.warnings.map(({ code, values }) => (
        <Notice key={code} tone="warning" text={describeCode(code, values)} />
      ))}
      {rises > 0 && (
        <Tappable onPress={onShowPrices}>
          <Notice
            tone="warning"
            icon="trending-up"
            text={t('invoices.priceRises', { count: rises, number: format.number(rises) })}
          >
            <AppText variant="small" color="warning" strong>
              {t('invoices.comparePrices')}
            </AppText>
          </Notice>
        </Tappable>
      )}
    </Pile>
  );
}

const styles = StyleSheet.create({
  place: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
  jump: { marginVertical: -space.sm },
});
