import Ionicons from '@expo/vector-icons/Ionicons';
import bold from '@/assets/fonts/Inter-Bold.ttf';
import regular from '@/assets/fonts/Inter-Regular.ttf';
import semibold from '@/assets/fonts/Inter-SemiBold.ttf';
import { fonts } from './theme';

/** Inter is cut down to its Latin letters. Any other script falls back to the system's font. */
export const fontAssets = {
  [fonts.regular]: regular,
  [fonts.semibold]: semibold,
  [fonts.bold]: bold,
  ...Ionicons.font,
};
