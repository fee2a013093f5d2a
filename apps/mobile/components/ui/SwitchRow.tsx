import type { ReactElement } from 'react';
import { Platform, StyleSheet, Switch } from 'react-native';
import { palettes, space, TOUCH_SIZE, usePalette } from '@/styles/theme';
import { Row } from './Flex';
import { RowLabel } from './RowLabel';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

const thumb = palettes.light.surface;
const webThumb = Platform.OS === 'web' ? { activeThumbColor: thumb } : {};

export function SwitchRow({ label, detail, value, onChange, disabled }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Row gap="md" style={styles.row}>
      <Tappable
        role="none"
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.text}
      >
        <Row>
          <RowLabel label={label} detail={detail} />
        </Row>
      </Tappable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        thumbColor={thumb}
        trackColor={{ true: palette.primary, false: palette.fieldBorder }}
        {...webThumb}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_SIZE, paddingVertical: space.xs },
  text: { flex: 1 },
});
