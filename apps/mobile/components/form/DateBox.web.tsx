import { dateSchema, FIRST_DATE, LAST_DATE } from '@ffm/models';
import type { ReactElement } from 'react';
import { useFormat } from '@/hooks/core/useFormat';
import { fonts, radius, space, typeSize, usePalette, useScheme } from '@/styles/theme';
import type { DateBoxProps } from './DateBox';
import { FieldFrame } from './FieldFrame';

export function DateBox({ value, onChange, ...texts }: DateBoxProps): ReactElement {
  const palette = usePalette();
  const colorScheme = useScheme();
  const format = useFormat();
  // The browser orders day and month by its own language, so the date is also spelled out.
  const spelled = dateSchema.safeParse(value).success ? format.datePattern(value, 'dddd, D MMM YYYY') : undefined;
  return (
    <FieldFrame {...texts} hint={texts.hint ?? spelled}>
      <input
        type="date"
        aria-label={texts.label}
        aria-invalid={texts.error !== undefined}
        min={FIRST_DATE}
        max={LAST_DATE}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          minHeight: 52,
          padding: `0 ${space.md}px`,
          border: `1px solid ${texts.error ? palette.tones.danger.text : palette.fieldBorder}`,
          borderRadius: radius.md,
          background: palette.surface,
          color: palette.text,
          colorScheme,
          fontFamily: fonts.regular,
          fontSize: typeSize.md,
        }}
      />
    </FieldFrame>
  );
}
