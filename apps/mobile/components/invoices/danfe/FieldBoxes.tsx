import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import type { SizedField } from './entries';
import { useSheetStyles } from './sheetStyles';

/** A row of the form's boxes, each with its small label over its value. */
export function FieldBoxes({ fields, onPaper }: { fields: SizedField[]; onPaper: boolean }): ReactElement {
  const sheet = useSheetStyles();
  const unused = fields.reduce((left, { share }) => left - share, 100);
  return (
    <View style={sheet.band}>
      {fields.map(({ label, value, share, look, leastWidth }, index) => (
        <View
          key={index}
          accessible
          style={[
            sheet.box,
            styles.field,
            { width: `${share}%`, minWidth: leastWidth },
            look === 'total' && sheet.shaded,
          ]}
        >
          <AppText variant="caption" color="soft" style={onPaper ? sheet.paperLabel : sheet.label}>
            {label}
          </AppText>
          <AppText
            variant={look === 'total' && !onPaper ? 'title' : 'small'}
            align={look === 'text' ? undefined : 'right'}
            strong={look === 'total'}
            figures={look !== 'text'}
            selectable
            style={styles.value}
          >
            {value}
          </AppText>
        </View>
      ))}
      {unused > 1 && <View style={[sheet.box, sheet.fill]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexShrink: 1, justifyContent: 'space-between' },
  value: { minHeight: 20 },
});
