import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

const light = {
  background: '#FFFFFF',
  surface: '#FFFFFF',
  muted: '#F4F5F6',
  tint: '#F0F7FA',
  border: '#E1E3E5',
  fieldBorder: '#889096',
  text: '#11181C',
  textSoft: '#636B71',
  primary: '#0A7EA4',
  primaryText: '#065D7A',
  primarySoft: '#88C8D8',
  onPrimary: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.5)',
  tones: {
    neutral: { text: '#4F575C', fill: '#ECEEF0' },
    success: { text: '#1E6B24', fill: '#E6F4E7' },
    warning: { text: '#7A5200', fill: '#FFF4D6' },
    danger: { text: '#B9231B', fill: '#FDECEA' },
    info: { text: '#0B5CAD', fill: '#E5F1FD' },
  },
  series: ['#0A7EA4', '#E69500', '#3D9A41', '#7E57C2', '#D9534F', '#88C8D8', '#889096'],
};

export type Palette = typeof light;
export type Tone = keyof Palette['tones'];

const dark: Palette = {
  background: '#151718',
  surface: '#1C1E20',
  muted: '#26292B',
  tint: '#16262C',
  border: '#34383B',
  fieldBorder: '#70787E',
  text: '#ECEDEE',
  textSoft: '#A3A9AE',
  primary: '#4DB3D1',
  primaryText: '#88C8D8',
  primarySoft: '#3B6A79',
  onPrimary: '#06222C',
  scrim: 'rgba(0, 0, 0, 0.65)',
  tones: {
    neutral: { text: '#C1C6CA', fill: '#2E3235' },
    success: { text: '#86D68A', fill: '#1B3320' },
    warning: { text: '#FFD066', fill: '#3A2F10' },
    danger: { text: '#FF948C', fill: '#40201E' },
    info: { text: '#8CC4FA', fill: '#172E45' },
  },
  series: ['#4DB3D1', '#FFC14D', '#6CC570', '#B39DDB', '#FF8A80', '#2F7C93', '#889096'],
};

export const palettes = { light, dark };

/** A scanner needs black on white in both palettes. */
export const barcodeColors = { bar: '#000000', ground: '#FFFFFF' } as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const typeSize = { xs: 12, sm: 14, md: 16, lg: 18, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radius = { xs: 4, sm: 8, md: 12, lg: 16, round: 999 } as const;
export const fonts = { regular: 'Inter-Regular', semibold: 'Inter-SemiBold', bold: 'Inter-Bold' } as const;

export const elevation = {
  low: { boxShadow: '0 1px 2px rgba(0, 0, 0, 0.06)' },
  medium: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.12)' },
  high: { boxShadow: '0 4px 16px rgba(0, 0, 0, 0.22)' },
} as const;

/** The smallest side of anything that can be tapped. */
export const TOUCH_SIZE = 44;

/** How wide content may grow on a tablet or a desktop. */
export const contentWidth = { form: 560, reading: 800, wide: 1200, sheet: 1400 } as const;
export type ContentWidth = keyof typeof contentWidth;

const WIDE_SCREEN = 768;

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_SCREEN;
}

const LARGE_TEXT = 1.2;

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_TEXT;
}

export function useScheme(): keyof typeof palettes {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function usePalette(): Palette {
  return palettes[useScheme()];
}

/** Builds a style sheet for each palette, and returns the hook that picks the current one. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (palette: Palette) => Sheet,
): () => Sheet {
  const sheets = { light: StyleSheet.create(build(light)), dark: StyleSheet.create(build(dark)) };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
