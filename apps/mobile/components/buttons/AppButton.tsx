import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { AppText, inkOf } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Flex';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { useOnline } from '@/stores/connection';
import { radius, space, themedStyles, usePalette } from '@/styles/theme';

const inks = { filled: 'onPrimary', outline: 'primary', plain: 'primary', danger: 'danger' } as const;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof inks;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** It changes data on the server, so it is disabled while offline. */
  writes?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function AppButton({
  label,
  onPress,
  variant = 'filled',
  icon,
  busy,
  disabled,
  writes,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const online = useOnline();
  const ink = inks[variant];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy || (writes && !online)}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      <Row justify="center">
        {busy ? (
          <ActivityIndicator aria-hidden color={inkOf(palette, ink)} />
        ) : (
          icon && <Icon name={icon} color={ink} />
        )}
        <AppText color={ink} align="center" strong style={styles.label}>
          {label}
        </AppText>
      </Row>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: { minHeight: 48, paddingHorizontal: space.lg, paddingVertical: space.sm, borderRadius: radius.md },
  label: { flexShrink: 1 },
  filled: { backgroundColor: palette.primary },
  outline: { borderWidth: 1, borderColor: palette.primary },
  plain: { paddingHorizontal: space.sm },
  danger: { backgroundColor: palette.tones.danger.fill },
}));
