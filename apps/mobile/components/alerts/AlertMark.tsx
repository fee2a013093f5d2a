import type { AlertType } from '@ffm/models';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { radius, space, usePalette, type Tone } from '@/styles/theme';

const marks: Record<AlertType, { icon: IconName; tone: Tone }> = {
  sales_target_reached: { icon: 'flag', tone: 'success' },
  invoice_received: { icon: 'document-text', tone: 'info' },
  invoice_cancelled: { icon: 'close-circle', tone: 'danger' },
  delivery_cancelled: { icon: 'bicycle', tone: 'warning' },
  import_finished: { icon: 'cloud-done', tone: 'neutral' },
};

/** A type's icon on a disc of its colour. */
export function AlertMark({ type }: { type: AlertType }): ReactElement {
  const { icon, tone } = marks[type];
  return (
    <View style={[styles.disc, { backgroundColor: usePalette().tones[tone].fill }]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { padding: space.sm, borderRadius: radius.round },
});
