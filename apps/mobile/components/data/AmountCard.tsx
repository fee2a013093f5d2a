import type { Money } from '@ffm/models';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, type AppTextProps } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Pile, Row } from '@/components/ui/Flex';
import type { IconName } from '@/components/ui/Icon';
import { useFormat } from '@/hooks/core/useFormat';
import { space, useIsWide } from '@/styles/theme';
import { IconLine, RecordCard } from './RecordCard';

/** Any larger, hundreds of millions would not fit across a small phone. */
const LARGEST_AMOUNT_SCALE = 1.25;

interface AmountProps extends Pick<AppTextProps, 'variant' | 'color' | 'testID'> {
  amount: Money;
  /** It counts in no total, so it is struck through. */
  isVoid?: boolean;
}

export function Amount({ amount, isVoid, color, variant = 'heading', testID }: AmountProps): ReactElement {
  return (
    <AppText
      testID={testID}
      maxFontSizeMultiplier={LARGEST_AMOUNT_SCALE}
      variant={variant}
      color={isVoid ? 'soft' : color}
      figures
      style={isVoid && styles.struck}
    >
      {useFormat().money(amount)}
    </AppText>
  );
}

interface Props extends Omit<ComponentProps<typeof RecordCard>, 'children'>, Omit<AmountProps, 'variant'> {
  /** Those with no text are left out. */
  lines: [IconName, string | null | undefined][];
  date: string;
}

/** A dated amount in a list. A wide screen shows it in two lines, so that a desk sees twice as many. */
export function AmountCard({ title, aside, lines, date, amount, isVoid, color, ...card }: Props): ReactElement {
  const figure = <Amount amount={amount} isVoid={isVoid} color={color} />;
  if (useIsWide()) {
    return (
      <Card {...card} style={styles.wide}>
        <Row gap="md">
          <AppText strong grow>
            {title}
          </AppText>
          {aside}
          <Pile align="flex-end" style={styles.column}>
            {figure}
          </Pile>
        </Row>
        <AppText variant="small" color="soft">
          {[date, ...lines.flatMap(([, text]) => text || [])].join(' · ')}
        </AppText>
      </Card>
    );
  }
  return (
    <RecordCard {...card} title={title} aside={aside}>
      <Pile gap="xs">
        {lines.map(([icon, text]) => (text ? <IconLine key={icon} icon={icon} text={text} /> : null))}
        <Row wrap justify="flex-end">
          <Pile style={styles.date}>
            <IconLine icon="calendar-outline" text={date} />
          </Pile>
          {figure}
        </Row>
      </Pile>
    </RecordCard>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
  wide: { gap: space.xs, paddingVertical: space.md },
  column: { minWidth: 172 },
  date: { flexGrow: 1, flexBasis: 116 },
});
