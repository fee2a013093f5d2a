import type { ReactElement, ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Pile } from '@/components/ui/Flex';
import { fonts, radius, space, themedStyles, typeSize } from '@/styles/theme';

export interface FieldTexts {
  label: string;
  hint?: string;
  error?: string;
}

/** A label over an input, with its error or hint under it. */
export function FieldFrame({ label, hint, error, children }: FieldTexts & { children: ReactNode }): ReactElement {
  const note = error ?? hint;
  return (
    <Pile gap="xs">
      <AppText variant="small" strong>
        {label}
      </AppText>
      {children}
      {note ? (
        <AppText role={error ? 'alert' : undefined} variant="small" color={error ? 'danger' : 'soft'}>
          {note}
        </AppText>
      ) : null}
    </Pile>
  );
}

export const useInputStyles = themedStyles((palette) => ({
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: palette.fieldBorder,
    backgroundColor: palette.surface,
  },
  focused: { borderColor: palette.primary, boxShadow: `0 0 0 1px ${palette.primary}` },
  invalid: { borderColor: palette.tones.danger.text },
  focusedInvalid: { boxShadow: `0 0 0 1px ${palette.tones.danger.text}` },
  choice: { paddingVertical: space.sm },
  text: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    fontFamily: fonts.regular,
    fontSize: typeSize.md,
    color: palette.text,
    // The box around it shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
