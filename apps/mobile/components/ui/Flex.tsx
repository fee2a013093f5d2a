import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '@/styles/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  /** Takes the free space of its parent. */
  grow?: boolean;
}

/** Children one under another. */
export function Pile({ gap = 'md', align, justify, wrap, grow, style, ...props }: Props): ReactElement {
  const layout: ViewStyle = {
    gap: gap === 'none' ? undefined : space[gap],
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : undefined,
    flex: grow ? 1 : undefined,
  };
  return <View {...props} style={[layout, style]} />;
}

/** Children side by side. */
export function Row({ gap = 'sm', align = 'center', style, ...props }: Props): ReactElement {
  return <Pile {...props} gap={gap} align={align} style={[{ flexDirection: 'row' }, style]} />;
}
