import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, type InkColor } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Flex';

interface Props {
  label: string;
  /** Text, or an element such as a status pill. */
  value: ReactNode;
  strong?: boolean;
  color?: InkColor;
}

/** A label with its value on the right, or under it when the two do not fit on a line. */
export function ValueRow({ label, value, strong, color }: Props): ReactElement {
  return (
    <Row wrap gap="none" justify="space-between" style={styles.row}>
      <AppText variant="small" color="soft" style={styles.text}>
        {label}
      </AppText>
      {typeof value === 'object' ? (
        value
      ) : (
        <AppText
          variant={strong ? 'body' : 'small'}
          color={color}
          strong={strong}
          figures
          selectable
          style={[styles.text, styles.value]}
        >
          {value}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 12 },
  text: { flexShrink: 1, maxWidth: '100%' },
  value: { marginLeft: 'auto' },
});
