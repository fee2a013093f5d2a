import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Flex';

/** Cards side by side where there is room, and one under another on a phone. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap="md" align="flex-start" wrap>
      {Children.map(children, (child) => child && <View style={styles.column}>{child}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flexBasis: 320, flexGrow: 1, flexShrink: 1 },
});
