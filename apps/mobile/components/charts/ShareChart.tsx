import { fractionOf, toCentavos, toMoney, type Money } from '@ffm/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts/dist/PieChart';
import { AppText } from '@/components/ui/AppText';
import { Pile, Row } from '@/components/ui/Flex';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useFormat } from '@/hooks/core/useFormat';
import { radius, space, usePalette } from '@/styles/theme';

export interface Slice {
  label: string;
  value: Money;
}

const sumOf = (slices: Slice[]): number => slices.reduce((sum, { value }) => sum + toCentavos(value), 0);

/** A pie of shares over a bar for each, with its amount written out. Give the largest first. */
export function ShareChart({ slices }: { slices: Slice[] }): ReactElement {
  const { t } = useTranslation();
  const { series, surface } = usePalette();
  const format = useFormat();
  const last = series.length - 1;
  const shown =
    slices.length > series.length
      ? [...slices.slice(0, last), { label: t('common.others'), value: toMoney(sumOf(slices.slice(last))) }]
      : slices;
  // A net refund has no slice, though the list shows it.
  const ring = shown
    .map(({ value }, index) => ({ value: toCentavos(value), color: series[index] }))
    .filter(({ value }) => value > 0);
  const largest = Math.max(1, ...ring.map(({ value }) => value));
  return (
    <Pile>
      {ring.length > 0 && (
        <View aria-hidden style={styles.ring}>
          <PieChart
            data={ring}
            donut
            radius={76}
            innerRadius={48}
            innerCircleColor={surface}
            strokeColor={surface}
            strokeWidth={2}
          />
        </View>
      )}
      {shown.map(({ label, value }, index) => (
        <Pile key={index} gap="xs" accessible>
          <Row gap="none" wrap style={styles.line}>
            <Row style={styles.shrink}>
              <View style={[styles.key, { backgroundColor: series[index] }]} />
              <AppText variant="small" style={styles.shrink}>
                {label}
              </AppText>
            </Row>
            <Row justify="flex-end" wrap style={[styles.shrink, styles.figures]}>
              <AppText variant="small" strong figures>
                {format.money(value)}
              </AppText>
              <AppText variant="caption" color="soft" align="right" figures style={styles.share}>
                {format.percent(fractionOf(toCentavos(value), sumOf(slices)))}
              </AppText>
            </Row>
          </Row>
          <ProgressBar fraction={toCentavos(value) / largest} color={series[index]} />
        </Pile>
      ))}
    </Pile>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center' },
  line: { columnGap: space.sm },
  shrink: { flexShrink: 1 },
  figures: { marginLeft: 'auto' },
  key: { width: 10, height: 10, borderRadius: radius.round },
  share: { minWidth: 44 },
});
