import type { ReactElement } from 'react';
import { View } from 'react-native';
import { elevation, radius, space, themedStyles } from '@/styles/theme';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

export interface Choice<Value extends string = string> {
  value: Value;
  label: string;
  /** A second line in a list of choices. It is searched too. */
  detail?: string;
}

interface Props<Value extends string> {
  label: string;
  options: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <AppText variant="small" align="center" color={chosen ? 'primary' : 'soft'} strong inBar>
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { flexDirection: 'row', padding: 2, borderRadius: radius.sm + 2, backgroundColor: palette.muted },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: space.sm,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { borderColor: palette.primarySoft, backgroundColor: palette.surface, ...elevation.low },
}));
