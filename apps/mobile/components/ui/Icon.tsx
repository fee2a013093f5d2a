import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { usePalette } from '@/styles/theme';
import { inkOf, type InkColor } from './AppText';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: InkColor;
}

/** Decoration only: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color = 'primary' }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={inkOf(usePalette(), color)} />;
}
