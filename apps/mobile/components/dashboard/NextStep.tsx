import type { Dashboard } from '@ffm/models';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/buttons/AppButton';
import { EmptyState } from '@/components/ui/States';
import { useCan } from '@/hooks/core/useAccess';
import { useFilter } from '@/hooks/core/useFilter';
import { useFormat } from '@/hooks/core/useFormat';
import { lastDayWithSales } from '@/utils/dashboard';

/** What to do when the dashboard has no sales to show. */
export function NextStep({ dashboard: { hasSales, types, units } }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const filter = useFilter();
  const [mayAdminister, mayImport] = [useCan('administer'), useCan('import')];

  if (types.length === 0 && !hasSales) {
    if (!mayAdminister)
      return (
        <EmptyState
          icon="business-outline"
          title={t('dashboard.empty.noAccess')}
          text={t('dashboard.empty.noAccessText')}
        />
      );
    return (
      <EmptyState
        icon="business-outline"
        title={t('dashboard.empty.noCompanies')}
        text={t('dashboard.empty.noCompaniesText')}
      >
        <AppButton
          label={t('dashboard.empty.addCompany')}
          icon="add"
          onPress={() => router.push('/companies/create')}
          writes
        />
      </EmptyState>
    );
  }

  const day = lastDayWithSales(units);
  const advice = hasSales ? 'quietPeriodText' : 'noSalesText';
  return (
    <EmptyState
      icon="receipt-outline"
      title={t(hasSales ? 'dashboard.empty.quietPeriod' : 'dashboard.empty.noSales')}
      text={t(`dashboard.empty.${hasSales || mayImport ? advice : 'askToImport'}`)}
    >
      {day ? (
        <AppButton
          label={t('dashboard.empty.showDay', { day: format.range({ from: day, to: day }) })}
          variant="outline"
          onPress={() => filter.change({ period: { preset: 'custom', from: day, to: day } })}
        />
      ) : null}
      {mayImport && (
        <AppButton
          label={t('dashboard.empty.importSales')}
          icon="cloud-upload-outline"
          variant={hasSales ? 'plain' : 'filled'}
          onPress={() => router.push('/imports')}
          writes
        />
      )}
    </EmptyState>
  );
}
