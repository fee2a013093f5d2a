import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { fonts, typeSize, usePalette, type Palette, type Tone } from '@/styles/theme';

export const LARGEST_FONT_SCALE = 1.6;
/** What is fixed above the content grows less, so that large text leaves room for the content. */
const LARGEST_BAR_SCALE = 1.2;

export type InkColor = 'text' | 'soft' | 'primary' | 'onPrimary' | Tone;

export function inkOf(palette: Palette, color: InkColor): string {
  if (color === 'text' || color === 'onPrimary') return palette[color];
  if (color === 'soft') return palette.textSoft;
  return color === 'primary' ? palette.primaryText : palette.tones[color].text;
}

export interface AppTextProps extends TextProps {
  variant?: keyof typeof variants;
  color?: InkColor;
  strong?: boolean;
  /** Gives every digit one width, so that columns of figures line up. */
  figures?: boolean;
  align?: TextStyle['textAlign'];
  /** Takes the free width of its row. */
  grow?: boolean;
  /** It is in a header, a filter bar or a toolbar. */
  inBar?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  strong,
  figures,
  align,
  grow,
  inBar,
  style,
  ...props
}: AppTextProps): ReactElement {
  const ink = inkOf(usePalette(), color);
  return (
    <Text
      maxFontSizeMultiplier={inBar ? LARGEST_BAR_SCALE : LARGEST_FONT_SCALE}
      {...props}
      style={[
        variants[variant],
        strong && styles.strong,
        figures && styles.figures,
        grow && styles.grow,
        { color: ink, textAlign: align },
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create({
  display: { fontFamily: fonts.bold, fontSize: typeSize.xxxl, lineHeight: 40, letterSpacing: -0.8 },
  headline: { fontFamily: fonts.bold, fontSize: typeSize.xxl, lineHeight: 30, letterSpacing: -0.4 },
  title: { fontFamily: fonts.bold, fontSize: typeSize.xl, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.semibold, fontSize: typeSize.lg, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: typeSize.md, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: typeSize.sm, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: typeSize.xs, lineHeight: 16 },
});

const styles = StyleSheet.create({
  strong: { fontFamily: fonts.semibold },
  figures: { fontVariant: ['tabular-nums'] },
  // Without a least width, a browser lets one long word widen the row.
  grow: { flex: 1, minWidth: 0 },
});
