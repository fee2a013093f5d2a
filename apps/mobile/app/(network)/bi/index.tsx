import { FIRST_DATE } from '@ffm/models';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AnnualSales } from '@/components/bi/AnnualSales';
import { OwnDates } from '@/components/bi/Comparison';
import { ChoiceSheet } from '@/components/dialogs/ChoiceSheet';
import { DataScreen } from '@/components/layout/DataScreen';
import { useToday } from '@/hooks/core/useToday';
import { useAnnualComparison } from '@/hooks/reports/useSalesReports';

export default function AnnualScreen(): ReactElement {
  const { t } = useTranslation();
  const thisYear = parseInt(useToday());
  const [years, setYears] = useState({ a: String(thisYear - 1), b: String(thisYear) });
  const options = Array.from({ length: thisYear - parseInt(FIRST_DATE) + 1 }, (_, back) => String(thisYear - back));
  return (
    <DataScreen
      title={t('bi.titles.annual')}
      back
      query={useAnnualComparison({ yearA: years.a, yearB: years.b })}
      toolbar={
        <OwnDates
          labels={years}
          picker={(side, onClose) => (
            <ChoiceSheet
              title={t(`bi.year.${side}`)}
              options={options.map((year) => ({ value: year, label: year }))}
              value={years[side]}
              onChange={(year) => setYears({ ...years, [side]: year })}
              onClose={onClose}
            />
          )}
        />
      }
    >
      {(report) => <AnnualSales report={report} />}
    </DataScreen>
  );
}
