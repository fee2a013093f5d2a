import { toCentavos } from '@ffm/models';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/buttons/IconButton';
import { AppText } from '@/components/ui/AppText';
import { Pile, Row } from '@/components/ui/Flex';
import { useFormat } from '@/hooks/core/useFormat';
import { space, themedStyles } from '@/styles/theme';
import { BarPlot, PLOT_MARGINS, type ChartPoint } from './BarPlot';

export type { ChartPoint };

interface Props {
  /** Names the bars. */
  name: string;
  /** Names the dashed line of the points' `compared`. */
  comparedName?: string;
  points: ChartPoint[];
  height?: number;
}

const titleOf = ({ title, label }: ChartPoint): string => title ?? label;

/** A bar chart of amounts. A tap reads one bar out, and a button shows them all as a table. */
export function SeriesChart({ name, comparedName, points, height = 140 }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const [tabled, setTabled] = useState(false);
  // Held by title, so that the choice ends when another period's points come.
  const [chosen, setChosen] = useState<string>();
  if (points.length === 0) return null;

  const point = points.find((candidate) => titleOf(candidate) === chosen);
  const peak = points.reduce((best, next) =>
    toCentavos(next.value ?? '0') > toCentavos(best.value ?? '0') ? next : best,
  );
  const select = (index: number | null): void => {
    const next = index === null ? undefined : points[index];
    setChosen(next && titleOf(next));
  };

  return (
    <Pile gap="none">
      <View
        role="img"
        accessible
        aria-label={t('common.chartSummary', { name, title: titleOf(peak), value: format.money(peak.value) })}
        onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
        style={{ height: height + PLOT_MARGINS }}
      >
        {width > 0 && (
          <BarPlot {...{ points, width, height }} selected={point ? points.indexOf(point) : null} onSelect={select} />
        )}
      </View>
      <Row style={styles.footer}>
        <Row wrap grow gap="none" style={styles.legend}>
          <Row gap="xs" style={styles.shrink}>
            <View style={styles.barKey} />
            <AppText
              variant="caption"
              style={styles.shrink}
              color={point ? 'text' : 'soft'}
              strong={point !== undefined}
            >
              {point ? `${titleOf(point)}: ${format.money(point.value)}` : name}
            </AppText>
          </Row>
          {comparedName ? (
            <Row gap="xs" style={styles.shrink}>
              <View style={styles.dash} />
              <View style={[styles.dash, styles.secondDash]} />
              <AppText variant="caption" color="soft" style={styles.shrink}>
                {point ? `${point.comparedTitle ?? comparedName}: ${format.money(point.compared)}` : comparedName}
              </AppText>
            </Row>
          ) : null}
        </Row>
        <IconButton
          icon={tabled ? 'chevron-up' : 'list-outline'}
          label={t(tabled ? 'common.hideTable' : 'common.showTable')}
          onPress={() => setTabled(!tabled)}
        />
      </Row>
      {tabled && (
        <View style={styles.table}>
          <TableLine heading cells={['', name, ...(comparedName ? [comparedName] : [])]} />
          {points.map((row, index) => (
            <TableLine
              key={index}
              cells={[titleOf(row), format.money(row.value), ...(comparedName ? [format.money(row.compared)] : [])]}
            />
          ))}
        </View>
      )}
    </Pile>
  );
}

function TableLine({ cells, heading }: { cells: string[]; heading?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Row accessible gap="xs" wrap justify="flex-end" style={styles.line}>
      {cells.map((cell, index) => (
        <AppText
          key={index}
          variant="caption"
          figures
          strong={heading}
          align={index > 0 ? 'right' : 'left'}
          style={index > 0 ? styles.amount : styles.rowName}
        >
          {cell}
        </AppText>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  footer: { marginRight: -space.sm, marginBottom: -space.sm },
  legend: { columnGap: space.md },
  shrink: { flexShrink: 1 },
  barKey: { width: 10, height: 10, borderRadius: 2, backgroundColor: palette.primary },
  dash: { width: 5, height: 2, backgroundColor: palette.textSoft },
  secondDash: { marginLeft: -2 },
  table: { marginTop: space.sm },
  rowName: { flexGrow: 1, flexBasis: 40 },
  // Columns line up, and an amount too wide for its column moves down whole.
  amount: { minWidth: '38%', maxWidth: '100%' },
  line: { paddingVertical: space.sm, borderTopWidth: 1, borderColor: palette.border },
}));
