import { space, themedStyles } from '@/styles/theme';

/** The ruled boxes and small type that every part of the sheet shares. */
export const useSheetStyles = themedStyles((palette) => ({
  // A band draws its left and lower rules, and each box its right one, so that no rule is doubled.
  band: { flexDirection: 'row', borderLeftWidth: 1, borderBottomWidth: 1, borderColor: palette.fieldBorder },
  box: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs + 1,
    borderRightWidth: 1,
    borderColor: palette.fieldBorder,
  },
  fill: { flex: 1 },
  shaded: { backgroundColor: palette.muted },
  label: { fontSize: 11, lineHeight: 15 },
  paperLabel: { fontSize: 10, lineHeight: 14 },
}));
