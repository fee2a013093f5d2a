import { toCentavos, toMoney, type Money } from '@ffm/models';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { AppText } from '@/components/ui/AppText';
import { useFormat } from '@/hooks/core/useFormat';
import { space, themedStyles, usePalette } from '@/styles/theme';
import { scaleFor } from './scale';

export interface ChartPoint {
  /** Short, for the axis: "14h". */
  label: string;
  /** In full, for the readout and the table. It defaults to the label. */
  title?: string;
  /** Null draws nothing, as for an hour that has not come. */
  value: Money | null;
  compared?: Money | null;
  /** Names `compared` in the readout. It defaults to the name of its series. */
  comparedTitle?: string;
}

const AXIS_WIDTH = 48;
const LABEL_HEIGHT = 16;
/** Room for the highest rule's label. */
const TOP = 10;
export const PLOT_MARGINS = TOP + space.xs + LABEL_HEIGHT;

interface Props {
  points: ChartPoint[];
  width: number;
  height: number;
  selected: number | null;
  onSelect: (index: number | null) => void;
}

/** Bars for the values, under a dashed line for what they are compared with. */
export function BarPlot({ points, width, height, selected, onSelect }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const format = useFormat();
  const amounts = points.flatMap(({ value, compared }) => [value, compared].map((money) => toCentavos(money ?? '0')));
  const { step, above, below } = scaleFor(amounts);
  const stepHeight = height / (above + below);
  const plotWidth = width - AXIS_WIDTH;
  const slot = plotWidth / points.length;
  const barWidth = Math.min(slot * 0.66, 48);
  const yOf = (centavos: number): number => TOP + (above - centavos / step) * stepHeight;
  const line = points.flatMap(({ compared }, index) =>
    compared ? [{ index, x: (index + 0.5) * slot, y: yOf(toCentavos(compared)) }] : [],
  );
  const path = {
    points: line.map(({ x, y }) => `${x},${y}`).join(' '),
    fill: 'none',
    strokeLinejoin: 'round',
  } as const;
  const labelEvery = Math.ceil((Math.max(...points.map(({ label }) => Math.min(label.length, 6))) * 7 + 10) / slot);
  const labelWidth = slot * labelEvery;

  return (
    <View aria-hidden>
      {Array.from({ length: above + below + 1 }, (_, index) => (above - index) * step).map((amount) => (
        <View key={amount} style={[styles.rule, { top: yOf(amount) - LABEL_HEIGHT / 2 }]}>
          <AppText variant="caption" color="soft" numberOfLines={1} allowFontScaling={false} style={styles.tick}>
            {format.compact(toMoney(amount))}
          </AppText>
          <View style={styles.ruleLine} />
        </View>
      ))}
      <View style={[styles.plot, { height: height + PLOT_MARGINS }]}>
        <View style={[styles.layer, { top: TOP, left: (slot - barWidth) / 2, width: plotWidth }]}>
          <BarChart
            data={points.map(({ value }, index) => ({
              value: toCentavos(value ?? '0') / step,
              frontColor: selected === null || selected === index ? palette.primary : palette.primarySoft,
            }))}
            width={plotWidth}
            height={above * stepHeight}
            maxValue={above}
            noOfSections={above}
            stepValue={1}
            stepHeight={stepHeight}
            mostNegativeValue={-below}
            noOfSectionsBelowXAxis={below}
            yAxisExtraHeight={0}
            barWidth={barWidth}
            spacing={slot - barWidth}
            initialSpacing={0}
            endSpacing={0}
            barBorderTopLeftRadius={Math.min(barWidth / 3, 4)}
            barBorderTopRightRadius={Math.min(barWidth / 3, 4)}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            hideYAxisText
            hideRules
            disableScroll
            disablePress
          />
        </View>
        <Svg width={plotWidth} height={height + PLOT_MARGINS} style={styles.layer}>
          {/* A pale line under the dashes keeps them legible over a bar. */}
          <Polyline {...path} stroke={palette.surface} strokeOpacity={0.8} strokeWidth={3} />
          <Polyline {...path} stroke={palette.text} strokeOpacity={0.75} strokeWidth={1.5} strokeDasharray="4 3" />
          {line
            .filter(({ index }) => index === selected || line.length <= 12)
            .map(({ index, x, y }) => (
              <Circle
                key={index}
                cx={x}
                cy={y}
                r={3}
                fill={palette.surface}
                stroke={palette.textSoft}
                strokeWidth={1.5}
              />
            ))}
        </Svg>
        {points.map(({ label }, index) => (
          <Pressable
            key={index}
            tabIndex={-1}
            onPress={() => onSelect(index === selected ? null : index)}
            style={{ width: slot }}
          >
            {index % labelEvery === 0 && (
              <View style={[styles.label, { width: labelWidth, left: (slot - labelWidth) / 2 }]}>
                <AppText variant="caption" color="soft" align="center" numberOfLines={1} allowFontScaling={false}>
                  {label}
                </AppText>
              </View>
            )}
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  rule: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', alignItems: 'center' },
  tick: { width: AXIS_WIDTH, fontSize: 11 },
  ruleLine: { flex: 1, height: 1, backgroundColor: palette.border },
  plot: { flexDirection: 'row', marginLeft: AXIS_WIDTH },
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  label: { position: 'absolute', bottom: 0, pointerEvents: 'none' },
}));
