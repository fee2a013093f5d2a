import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { IconButton } from '@/components/buttons/IconButton';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { usePalette } from '@/styles/theme';
import { FieldFrame, useInputStyles, type FieldTexts } from './FieldFrame';

export interface TextBoxProps extends FieldTexts, TextInputProps {
  icon?: IconName;
  prefix?: string;
  ref?: Ref<TextInput>;
}

/** A labelled text input. With `secureTextEntry` it gains the eye that shows the password. */
export function TextBox({
  label,
  hint,
  error,
  icon,
  prefix,
  secureTextEntry,
  onBlur,
  ...input
}: TextBoxProps): ReactElement {
  const { t } = useTranslation();
  const styles = useInputStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View
        style={[
          styles.box,
          focused && styles.focused,
          error !== undefined && [styles.invalid, focused && styles.focusedInvalid],
        ]}
      >
        {icon && <Icon name={icon} color="soft" />}
        {prefix ? <AppText color="soft">{prefix}</AppText> : null}
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          placeholderTextColor={palette.textSoft}
          secureTextEntry={secureTextEntry && !revealed}
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={styles.text}
        />
        {secureTextEntry && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            color="soft"
            label={t(revealed ? 'common.hideTyped' : 'common.showTyped')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
}
