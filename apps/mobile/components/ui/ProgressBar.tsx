import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, themedStyles, usePalette } from '@/styles/theme';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  /** Left out, the bar is decoration beside a written figure. */
  label?: string;
  color?: string;
}

export function ProgressBar({ fraction, label, color }: Props): ReactElement {
  const styles = useStyles();
  const { primary } = usePalette();
  const percent = Math.min(Math.max(fraction, 0), 1) * 100;
  const meaning = label
    ? ({ role: 'progressbar', accessible: true, 'aria-label': label, 'aria-valuenow': Math.round(percent) } as const)
    : {};
  return (
    <View {...meaning} style={styles.track}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color ?? primary }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { height: 6, borderRadius: radius.round, backgroundColor: palette.tones.neutral.fill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.round },
}));
