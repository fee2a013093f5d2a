import {
  accountSignSchema,
  ledgerAccountInputSchema,
  ledgerGroupSchema,
  usualDirection,
  type LedgerAccount,
} from '@ffm/models';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/buttons/AppButton';
import { DeleteButton } from '@/components/buttons/DeleteButton';
import { SelectField, TextField } from '@/components/form/Fields';
import { FormScreen } from '@/components/layout/FormScreen';
import { Chip } from '@/components/ui/Chip';
import { Pile, Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import { useChart, useRemoveAccount, useRestoreAccount, useSaveAccount } from '@/hooks/ledger/useChart';
import { showToast } from '@/stores/overlays';
import { space } from '@/styles/theme';
import { goBack } from '@/utils/navigation';

/** With nothing `stored`, it adds an account. */
export function AccountForm({ stored }: { stored?: LedgerAccount }): ReactElement {
  const { t } = useTranslation();
  const save = useSaveAccount(stored?.id);
  const remove = useRemoveAccount(stored?.id ?? '');
  const form = useSchemaForm(
    ledgerAccountInputSchema,
    stored ?? { level1: 'expenses', level2: '', code: '', name: '', sign: '-' },
  );
  const { control } = form;
  const [group, category] = useWatch({ control, name: ['level1', 'level2'] });
  const categories = new Set(useChart().data?.items.flatMap(({ level1, level2 }) => (level1 === group ? level2 : [])));
  return (
    <FormScreen
      title={t(stored ? 'ledger.chart.edit' : 'ledger.chart.new')}
      form={form}
      fieldErrors={{ account_code_taken: 'code' }}
      onSubmit={async (fields) => {
        await save.run(fields);
        showToast(t('common.saved'));
        goBack();
      }}
    >
      {stored?.archived && <ArchivedNotice id={stored.id} />}
      <TextField control={control} name="name" label={t('ledger.chart.name')} />
      <TextField
        control={control}
        name="code"
        label={t('ledger.chart.code')}
        hint={t('ledger.chart.codeHint')}
        autoCorrect={false}
      />
      <SelectField
        control={control}
        name="level1"
        label={t('ledger.chart.group')}
        options={ledgerGroupSchema.options.map((value) => ({ value, label: t(`ledger.groups.${value}`) }))}
        onChosen={(chosen) => form.setValue('sign', chosen === 'revenue' ? '+' : '-')}
      />
      <Pile gap="xs">
        <TextField
          control={control}
          name="level2"
          label={t('ledger.chart.category')}
          hint={t('ledger.chart.categoryHint')}
        />
        <Row
          role="radiogroup"
          aria-label={t('ledger.chart.categories')}
          wrap
          gap="none"
          style={{ columnGap: space.xs }}
        >
          {[...categories].map((name) => (
            <Chip
              key={name}
              label={name}
              selected={name === category}
              onPress={() => form.setValue('level2', name, { shouldDirty: true, shouldValidate: true })}
            />
          ))}
        </Row>
      </Pile>
      <SelectField
        control={control}
        name="sign"
        label={t('ledger.chart.sign')}
        hint={t('ledger.chart.signHint')}
        options={accountSignSchema.options.map((value) => ({
          value,
          label: t(`ledger.chart.signs.${usualDirection(value)}`),
        }))}
      />
      {stored && !stored.archived && (
        <DeleteButton
          label={t('ledger.chart.delete')}
          question={{
            title: t('ledger.chart.deleteQuestion', { name: stored.name }),
            text: t('ledger.chart.deleteText'),
          }}
          remove={remove}
          form={form}
        />
      )}
    </FormScreen>
  );
}

function ArchivedNotice({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const restore = useRestoreAccount(id);
  return (
    <Notice tone="warning" text={t('ledger.errors.account_archived')}>
      <AppButton
        label={t('ledger.chart.restore')}
        variant="outline"
        onPress={restore.attempt}
        busy={restore.busy}
        writes
      />
    </Notice>
  );
}
