import type { DanfeMark } from '@ffm/nfe/danfe';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { space, themedStyles, usePalette } from '@/styles/theme';
import { INVOICE_TONES } from '../InvoicePills';
import type { SheetEntry } from './entries';
import { FieldBoxes } from './FieldBoxes';
import { Identity } from './Identity';
import { ItemHeadings, StackedItem, TableItem } from './ItemRows';
import { useSheetStyles } from './sheetStyles';

function Stamp({ mark: { kind, stamp, explanation } }: { mark: DanfeMark }): ReactElement {
  const sheet = useSheetStyles();
  const tone = INVOICE_TONES[kind];
  return (
    <View style={sheet.band}>
      <View style={[sheet.box, sheet.fill, { backgroundColor: usePalette().tones[tone].fill }]}>
        <AppText variant="headline" color={tone} align="center">
          {stamp}
        </AppText>
        <AppText variant="caption" color={tone} align="center">
          {explanation}
        </AppText>
      </View>
    </View>
  );
}

interface Props {
  entry: SheetEntry;
  onPaper: boolean;
}

export function SheetBand({ entry, onPaper }: Props): ReactElement {
  const styles = useStyles();
  switch (entry.type) {
    case 'identity':
      return <Identity header={entry.header} onPaper={onPaper} />;
    case 'mark':
      return <Stamp mark={entry.mark} />;
    case 'title':
      return (
        <View style={styles.title}>
          <AppText role="heading" variant="caption" strong>
            {entry.title}
          </AppText>
        </View>
      );
    case 'fields':
      return <FieldBoxes fields={entry.fields} onPaper={onPaper} />;
    case 'headings':
      return <ItemHeadings columns={entry.columns} />;
    case 'tableItem':
      return <TableItem item={entry.item} columns={entry.columns} />;
    case 'stackedItem':
      return <StackedItem item={entry.item} />;
  }
}

const useStyles = themedStyles((palette) => ({
  title: { paddingTop: space.md, paddingBottom: space.xs, borderBottomWidth: 1, borderColor: palette.fieldBorder },
}));
