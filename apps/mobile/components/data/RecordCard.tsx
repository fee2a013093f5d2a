import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Pile, Row } from '@/components/ui/Flex';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useHasLargeText } from '@/styles/theme';

interface Props {
  title: string;
  /** On the title's right: a status pill or an amount. */
  aside?: ReactNode;
  onPress?: () => void;
  children?: ReactNode;
  testID?: string;
}

/** One record of a list. */
export function RecordCard({ title, aside, children, ...card }: Props): ReactElement {
  // Beside a pill, a large title would have room for a word a line.
  const isLarge = useHasLargeText();
  return (
    <Card {...card}>
      <Pile gap="sm">
        <Row align="flex-start" justify="space-between" wrap={isLarge}>
          <AppText strong grow={!isLarge} numberOfLines={4} style={isLarge && styles.largeTitle}>
            {title}
          </AppText>
          {aside}
        </Row>
        {children}
      </Pile>
    </Card>
  );
}

export function IconLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row>
      <Icon name={icon} size={16} />
      <AppText variant="small" color="soft" grow numberOfLines={3}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  largeTitle: { flexShrink: 1, maxWidth: '88%' },
});
