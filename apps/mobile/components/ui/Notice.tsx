import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, usePalette, type Tone } from '@/styles/theme';
import { AppText } from './AppText';
import { Pile, Row } from './Flex';
import { Icon, type IconName } from './Icon';

export const toneIcons: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

interface Props {
  text: string;
  tone?: Tone;
  icon?: IconName;
  /** Shown under the text, such as a button. */
  children?: ReactNode;
}

/** A tinted message inside a screen. */
export function Notice({ text, tone = 'info', icon = toneIcons[tone], children }: Props): ReactElement {
  const { fill } = usePalette().tones[tone];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      align="flex-start"
      style={[styles.notice, { backgroundColor: fill }]}
    >
      <Icon name={icon} color={tone} />
      <Pile gap="sm" grow>
        <AppText variant="small" color={tone}>
          {text}
        </AppText>
        {children}
      </Pile>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.sm },
});
