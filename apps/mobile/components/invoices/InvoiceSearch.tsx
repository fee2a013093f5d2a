import { invoiceStatusSchema } from '@ffm/models';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '@/components/dialogs/ChoiceSheet';
import { SearchBox } from '@/components/form/SearchBox';
import { Chip } from '@/components/ui/Chip';
import { Pile, Row } from '@/components/ui/Flex';
import { useInvoiceSearch } from '@/stores/invoiceSearch';

export function InvoiceSearch(): ReactElement {
  const { t } = useTranslation();
  const { search, status } = useInvoiceSearch();
  const [choosing, setChoosing] = useState(false);
  const options = [
    { value: 'any' as const, label: t('invoices.anyStatus') },
    ...invoiceStatusSchema.options.map((value) => ({ value, label: t(`invoices.statuses.${value}`) })),
  ];
  return (
    <Row>
      <Pile grow>
        <SearchBox
          label={t('invoices.search')}
          value={search}
          onChangeText={(typed) => useInvoiceSearch.setState({ search: typed })}
        />
      </Pile>
      <Chip
        kind="menu"
        label={status ? t(`invoices.statuses.${status}`) : t('invoices.statusFilter')}
        selected={status !== undefined}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <ChoiceSheet
          title={t('invoices.statusFilter')}
          options={options}
          value={status ?? 'any'}
          onChange={(value) => useInvoiceSearch.setState({ status: value === 'any' ? undefined : value })}
          onClose={() => setChoosing(false)}
        />
      )}
    </Row>
  );
}
