import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { InkColor } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { useOnline } from '@/stores/connection';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: InkColor;
  disabled?: boolean;
  /** It changes data on the server, so it is disabled while offline. */
  writes?: boolean;
}

export function IconButton({ icon, label, onPress, color, disabled, writes }: Props): ReactElement {
  const online = useOnline();
  return (
    <Tappable
      aria-label={label}
      disabled={disabled || (writes && !online)}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} size={24} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
