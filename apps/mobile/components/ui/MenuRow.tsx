import type { ReactElement } from 'react';
import { radius, space, themedStyles } from '@/styles/theme';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { RowLabel } from './RowLabel';
import { Tappable } from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  detail?: string;
  onPress: () => void;
  danger?: boolean;
  disabled?: boolean;
}

export function MenuRow({ icon, label, detail, onPress, danger, disabled }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tappable onPress={onPress} disabled={disabled} style={styles.row}>
      <Row gap="md">
        <Icon name={icon} size={22} color={danger ? 'danger' : 'primary'} />
        <RowLabel label={label} detail={detail} color={danger ? 'danger' : 'text'} />
        <Icon name="chevron-forward" size={18} color="soft" />
      </Row>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.sm,
    backgroundColor: palette.tint,
  },
}));
