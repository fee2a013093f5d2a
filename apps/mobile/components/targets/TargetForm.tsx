import { companyNameOf, targetAmountSchema, targetSpanSchema } from '@ffm/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { MoneyField } from '@/components/form/Fields';
import { FormScreen } from '@/components/layout/FormScreen';
import { AppText } from '@/components/ui/AppText';
import { askForAlerts } from '@/hooks/alerts/useAlertPermission';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import { useSaveTargets, type CompanyTargets, type TargetAmounts } from '@/hooks/targets/useTargets';
import { goBack } from '@/utils/navigation';

const amountOrNone = z
  .string()
  .transform((text) => text || null)
  .pipe(targetAmountSchema.nullable());
const schema = z.object({ day: amountOrNone, month: amountOrNone });

export function TargetForm({ company, day, month }: CompanyTargets): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, { day: day ?? '', month: month ?? '' });
  const save = useSaveTargets(company.id);
  const submit = async (amounts: TargetAmounts): Promise<void> => {
    await save.run(amounts);
    goBack();
    if (amounts.day ?? amounts.month) void askForAlerts();
  };
  return (
    <FormScreen title={t('menu.rows.targets')} form={form} onSubmit={submit}>
      <AppText variant="heading">{companyNameOf(company)}</AppText>
      {targetSpanSchema.options.map((span) => (
        <MoneyField
          key={span}
          control={form.control}
          name={span}
          label={t(`targets.spans.${span}`)}
          hint={t('targets.hint')}
        />
      ))}
    </FormScreen>
  );
}
