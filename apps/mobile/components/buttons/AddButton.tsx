import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { useBottomInset } from '@/hooks/core/useBottomInset';
import { useOnline } from '@/stores/connection';
import { contentWidth, elevation, radius, space, themedStyles } from '@/styles/theme';

export const ADD_BUTTON_SIZE = 56;

export interface AddButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

/** The round button that floats over a list. */
export function AddButton({ label, onPress, icon = 'add' }: AddButtonProps): ReactElement {
  const styles = useStyles();
  const bottom = useBottomInset() + space.lg;
  // On a wide screen it stands beside the list, where it covers no amount, and not in the window's corner.
  const margin = (useWindowDimensions().width - contentWidth.reading) / 2;
  const right = Math.max(margin - ADD_BUTTON_SIZE, space.lg);
  return (
    <Tappable
      aria-label={label}
      disabled={!useOnline()}
      onPress={() => onPress()}
      style={[styles.button, { bottom, right }]}
    >
      <Icon name={icon} size={28} color="onPrimary" />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    position: 'absolute',
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.primary,
    ...elevation.high,
  },
}));
