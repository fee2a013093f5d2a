import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { FieldFrame, useInputStyles, type FieldTexts } from './FieldFrame';

interface Props extends FieldTexts {
  text: string | undefined;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like an input, shows the current choice, and opens a picker. */
export function OpenerBox({ text, icon = 'chevron-down', disabled, onPress, ...texts }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useInputStyles();
  const shown = text ?? t('common.choose');
  return (
    <FieldFrame {...texts}>
      <Tappable
        aria-label={`${texts.label}: ${shown}`}
        disabled={disabled}
        onPress={onPress}
        style={[styles.box, texts.error !== undefined && styles.invalid]}
      >
        <AppText color={text ? 'text' : 'soft'} grow numberOfLines={3} style={styles.choice}>
          {shown}
        </AppText>
        <Icon name={icon} color="soft" />
      </Tappable>
    </FieldFrame>
  );
}
