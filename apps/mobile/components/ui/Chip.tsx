import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { radius, space, themedStyles } from '@/styles/theme';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  /** `choice` is one of a group, `removable` shows a cross, and `menu` opens a list. */
  kind?: 'choice' | 'removable' | 'menu';
  /** Shares its row's width with its neighbours. */
  grow?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  kind = 'choice',
  selected = kind === 'removable',
  grow,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = selected ? 'onPrimary' : 'primary';
  return (
    <Tappable
      role={kind === 'choice' ? 'radio' : 'button'}
      aria-checked={kind === 'choice' ? selected : undefined}
      aria-label={kind === 'removable' ? t('common.removeNamed', { name: label }) : label}
      onPress={onPress}
      style={[styles.target, grow && styles.grow]}
    >
      <Row gap="xs" justify="center" style={[styles.chip, grow && styles.snug, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="small" color={color} strong inBar numberOfLines={1} style={styles.target}>
          {label}
        </AppText>
        {kind !== 'choice' && <Icon name={kind === 'menu' ? 'chevron-down' : 'close'} size={16} color={color} />}
      </Row>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { flexShrink: 1 },
  grow: { flexGrow: 1 },
  chip: {
    minHeight: 32,
    paddingHorizontal: space.sm,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: palette.primarySoft,
    backgroundColor: palette.surface,
  },
  snug: { paddingHorizontal: space.xs },
  selected: { borderColor: palette.primary, backgroundColor: palette.primary },
}));
