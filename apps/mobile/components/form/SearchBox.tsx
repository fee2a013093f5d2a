import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { IconButton } from '@/components/buttons/IconButton';
import { Icon } from '@/components/ui/Icon';
import { TOUCH_SIZE, usePalette } from '@/styles/theme';
import { useInputStyles } from './FieldFrame';

interface Props {
  value: string;
  onChangeText: (text: string) => void;
  label?: string;
}

export function SearchBox({ value, onChangeText, label }: Props): ReactElement {
  const { t } = useTranslation();
  const input = useInputStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[input.box, styles.box, focused && input.focused]}>
      <Icon name="search" color="soft" />
      <TextInput
        role="searchbox"
        aria-label={label ?? t('common.search')}
        placeholder={label ?? t('common.search')}
        placeholderTextColor={usePalette().textSoft}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={input.text}
      />
      {value !== '' && (
        <IconButton icon="close" color="soft" label={t('common.clear')} onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: TOUCH_SIZE + 2, paddingRight: 0 },
});
