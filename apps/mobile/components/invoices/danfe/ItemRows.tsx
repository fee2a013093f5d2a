import { ITEM_HEADINGS, type DanfeItem, type DanfeItemTax } from '@ffm/nfe/danfe';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Pile, Row } from '@/components/ui/Flex';
import { radius, space } from '@/styles/theme';
import type { SizedColumn } from './entries';
import { useSheetStyles } from './sheetStyles';

function widthOf({ look, width }: SizedColumn): { flex: number } | { width: number } {
  return look === 'description' ? { flex: 1 } : { width };
}

export function ItemHeadings({ columns }: { columns: SizedColumn[] }): ReactElement {
  const sheet = useSheetStyles();
  return (
    <View style={[sheet.band, sheet.shaded]}>
      {columns.map((column) => (
        <View key={column.heading} style={[sheet.box, styles.cell, widthOf(column)]}>
          <AppText variant="caption" align="center" strong style={sheet.paperLabel}>
            {column.heading}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** An item as a row of the paper's table. */
export function TableItem({ item, columns }: { item: DanfeItem; columns: SizedColumn[] }): ReactElement {
  const sheet = useSheetStyles();
  return (
    <View testID="danfe-item" style={sheet.band}>
      {columns.map((column) => (
        <View key={column.heading} style={[sheet.box, styles.cell, widthOf(column)]}>
          <AppText
            variant="caption"
            align={column.look === 'figure' ? 'right' : undefined}
            figures={column.look === 'figure'}
            selectable
            style={sheet.label}
          >
            {column.linesOf(item).join('\n')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const TAX_COLUMNS: [key: keyof DanfeItemTax, heading: string][] = [
  ['name', ITEM_HEADINGS.taxName],
  ['base', ITEM_HEADINGS.taxBase],
  ['rate', ITEM_HEADINGS.taxRate],
  ['value', ITEM_HEADINGS.taxValue],
];

function TaxTable({ taxes }: { taxes: DanfeItemTax[] }): ReactElement {
  const sheet = useSheetStyles();
  const spoken = taxes.map((tax) => TAX_COLUMNS.map(([key, heading]) => `${heading} ${tax[key]}`).join(', '));
  return (
    <Row
      accessible
      role="group"
      aria-label={spoken.join('; ')}
      wrap
      align="flex-start"
      justify="space-between"
      style={[styles.taxes, sheet.shaded]}
    >
      {TAX_COLUMNS.map(([key, heading]) => {
        const align = key === 'name' ? undefined : 'right';
        return (
          <View key={key}>
            <AppText variant="caption" color="soft" align={align} style={sheet.label}>
              {heading}
            </AppText>
            <AppText variant="caption" align={align} figures>
              {taxes.map((tax) => tax[key]).join('\n')}
            </AppText>
          </View>
        );
      })}
    </Row>
  );
}

/** An item on a phone: what and how much first, then its fiscal codes and taxes. */
export function StackedItem({ item }: { item: DanfeItem }): ReactElement {
  const sheet = useSheetStyles();
  const codes = [
    [ITEM_HEADINGS.shortCode, item.code],
    [ITEM_HEADINGS.shortNcm, item.ncm],
    [item.situation.label, item.situation.value],
    [ITEM_HEADINGS.cfop, item.cfop],
  ];
  return (
    <View testID="danfe-item" style={sheet.band}>
      <Pile gap="xs" style={[sheet.box, sheet.fill, styles.stacked]}>
        <Row align="flex-start">
          <AppText variant="small" color="soft" figures>
            {item.number}
          </AppText>
          <AppText variant="small" strong grow selectable>
            {item.description}
          </AppText>
        </Row>
        <Row wrap justify="space-between">
          <AppText variant="small" figures style={styles.shrinking}>
            {`${item.quantity} ${item.unit} × ${item.unitPrice}`}
          </AppText>
          <AppText variant="small" strong figures style={styles.total}>
            {item.total}
          </AppText>
        </Row>
        <AppText variant="caption" color="soft" selectable>
          {[
            codes.flatMap(([label, value]) => (value ? `${label}\u00a0${value}` : [])).join(' · '),
            ...item.details,
          ].join('\n')}
        </AppText>
        {item.taxes.length > 0 && <TaxTable taxes={item.taxes} />}
      </Pile>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: space.xs },
  stacked: { paddingVertical: space.sm },
  total: { marginLeft: 'auto' },
  shrinking: { flexShrink: 1, minWidth: 0 },
  taxes: { paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.xs },
});
