import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, usePalette, type Tone } from '@/styles/theme';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function StatusPill({ label, tone = 'neutral', icon }: Props): ReactElement {
  const { fill } = usePalette().tones[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={12} color={tone} />}
      <AppText variant="caption" color={tone} strong figures>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.round },
});
