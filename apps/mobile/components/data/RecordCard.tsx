import type { ReactElement, ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Pile, Row } from '@/components/ui/Flex';
import { Icon, type IconName } from '@/components/ui/Icon';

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
  return (
    <Card {...card}>
      <Pile gap="sm">
        <Row align="flex-start">
          <AppText strong grow numberOfLines={4}>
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
