import type { InvoiceListItem } from '@ffm/models';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconLine, RecordCard } from '@/components/data/RecordCard';
import { AppText } from '@/components/ui/AppText';
import { Pile, Row } from '@/components/ui/Flex';
import { useFormat } from '@/hooks/core/useFormat';
import { InvoicePills } from './InvoicePills';

export function InvoiceAmount({ invoice, large }: { invoice: InvoiceListItem; large?: boolean }): ReactElement {
  const isVoid = invoice.status === 'cancelled' || invoice.status === 'denied';
  return (
    <AppText
      variant={large ? 'headline' : 'heading'}
      color={isVoid ? 'soft' : 'text'}
      figures
      style={isVoid && styles.struck}
    >
      {useFormat().money(invoice.totalValue)}
    </AppText>
  );
}

export function InvoiceCard({
  invoice,
  companyName,
}: {
  invoice: InvoiceListItem;
  companyName?: string;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, issuerName, number, series, issueDate } = invoice;
  return (
    <RecordCard
      testID="invoice-card"
      title={issuerName}
      aside={<InvoicePills invoice={invoice} />}
      onPress={() => router.push(`/invoices/${id}`)}
    >
      <Pile gap="xs">
        <IconLine icon="document-text-outline" text={t('invoices.numbered', { number, series })} />
        {companyName && <IconLine icon="business-outline" text={companyName} />}
        <Row wrap justify="space-between">
          <Pile style={styles.date}>
            <IconLine icon="calendar-outline" text={format.date(issueDate)} />
          </Pile>
          <InvoiceAmount invoice={invoice} />
        </Row>
      </Pile>
    </RecordCard>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
  date: { flexGrow: 1, flexBasis: 116 },
});
