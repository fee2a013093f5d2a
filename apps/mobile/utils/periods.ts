import { addDays, monthOf, type DateRange, type LocalDate } from '@ffm/models';

const presetRanges = {
  today: (today) => ({ from: today, to: today }),
  yesterday: (today) => ({ from: addDays(today, -1), to: addDays(today, -1) }),
  week: (today) => ({ from: addDays(today, -6), to: today }),
  month: (today) => ({ from: monthOf(today).from, to: today }),
} satisfies Record<string, (today: LocalDate) => DateRange>;

export type Preset = keyof typeof presetRanges;
export const presets = Object.keys(presetRanges) as Preset[];

/** A preset is stored without its dates, so that "today" is still right tomorrow. */
export type Period = { preset: Preset } | ({ preset: 'custom' } & DateRange);

export function rangeOf(period: Period, today: LocalDate): DateRange {
  return period.preset === 'custom' ? { from: period.from, to: period.to } : presetRanges[period.preset](today);
}
