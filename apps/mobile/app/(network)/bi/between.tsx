import { addDays, dayCount, monthOf, type DateRange, type LocalDate } from '@ffm/models';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasSales, OwnDates, SideBySide, type Sides } from '@/components/bi/Comparison';
import { QuietPeriod } from '@/components/data/QuietPeriod';
import { RangeSheet } from '@/components/filter/RangeSheet';
import { DataScreen } from '@/components/layout/DataScreen';
import { Notice } from '@/components/ui/Notice';
import { useFormat } from '@/hooks/core/useFormat';
import { useToday } from '@/hooks/core/useToday';
import { usePeriodComparison } from '@/hooks/reports/useSalesReports';

/** This month so far, against the same days of the month before. */
function firstRanges(today: LocalDate): Sides<DateRange> {
  const [before, b] = [monthOf(today, -1), { from: monthOf(today).from, to: today }];
  return { a: { from: before.from, to: addDays(before.from, Math.min(dayCount(b), dayCount(before)) - 1) }, b };
}

export default function BetweenScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [ranges, setRanges] = useState(firstRanges(useToday()));
  const days = { a: dayCount(ranges.a), b: dayCount(ranges.b) };
  const labels = { a: format.range(ranges.a), b: format.range(ranges.b) };
  return (
    <DataScreen
      title={t('bi.titles.between')}
      back
      query={usePeriodComparison(ranges.a, ranges.b)}
      toolbar={
        <OwnDates
          labels={labels}
          picker={(side, onClose) => (
            <RangeSheet
              title={t(`bi.range.${side}`)}
              range={ranges[side]}
              onChange={(range) => setRanges({ ...ranges, [side]: range })}
              onClose={onClose}
            />
          )}
        />
      }
    >
      {(report) =>
        hasSales(report.a) || hasSales(report.b) ? (
          <>
            <SideBySide
              labels={{ a: t('bi.range.a'), b: t('bi.range.b') }}
              figures={report}
              change={{ label: t('bi.change'), delta: report.delta }}
            />
            {days.a !== days.b && <Notice text={t('bi.unequalRanges', days)} />}
          </>
        ) : (
          <QuietPeriod />
        )
      }
    </DataScreen>
  );
}
