import type { ReactElement } from 'react';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { useBottomInset } from '@/hooks/core/useBottomInset';
import { useOnline } from '@/stores/connection';
import { elevation, radius, space, themedStyles } from '@/styles/theme';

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
  return (
    <Tappable aria-label={label} disabled={!useOnline()} onPress={() => onPress()} style={[styles.button, { bottom }]}>
      <Icon name={icon} size={28} color="onPrimary" />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    position: 'absolute',
    right: space.lg,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.primary,
    ...elevation.high,
  },
}));
