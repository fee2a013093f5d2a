import {
  directionSchema,
  transactionInputSchema,
  usualDirection,
  type Transaction,
  type TransactionInput,
} from '@ffm/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteButton } from '@/components/buttons/DeleteButton';
import { CompanyField, DateField, MoneyField, SelectField, TextField } from '@/components/form/Fields';
import { FormScreen } from '@/components/layout/FormScreen';
import { useCompanyChoices } from '@/hooks/core/useCompanies';
import { useFilter } from '@/hooks/core/useFilter';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import { useToday } from '@/hooks/core/useToday';
import { useAccountChoices } from '@/hooks/ledger/useChart';
import { useRemoveTransaction, useSaveTransaction } from '@/hooks/ledger/useTransactions';
import { showToast } from '@/stores/overlays';
import { goBack } from '@/utils/navigation';

interface Props {
  /** Left out, the form adds an entry. */
  stored?: Transaction;
  /** The account that a new entry starts with. */
  accountId?: string;
}

export function TransactionForm({ stored, accountId }: Props): ReactElement {
  const { t } = useTranslation();
  const { companyIds, range } = useFilter();
  const today = useToday();
  const isFiltered = (companyId: string): boolean => companyIds.length === 0 || companyIds.includes(companyId);
  const [company, another] = useCompanyChoices().choices.filter(({ active, value }) => active && isFiltered(value));
  const accounts = useAccountChoices().filter(({ archived, value }) => !archived || value === stored?.accountId);
  const accountOf = (id?: string): (typeof accounts)[number] | undefined => accounts.find(({ value }) => value === id);
  const save = useSaveTransaction(stored?.id);
  const remove = useRemoveTransaction(stored?.id ?? '');
  const form = useSchemaForm(
    transactionInputSchema,
    stored ?? {
      companyId: company && !another ? company.value : '',
      accountId: accountOf(accountId)?.value ?? '',
      direction: usualDirection(accountOf(accountId)?.sign ?? '-'),
      date: today,
      description: '',
      amount: '',
    },
  );

  async function submit(entry: TransactionInput): Promise<void> {
    await save.run(entry);
    const isInView = entry.date >= range.from && entry.date <= range.to && isFiltered(entry.companyId);
    showToast(t(isInView ? 'common.saved' : 'ledger.entry.savedOutsideFilter'));
    goBack();
  }

  const { control } = form;
  return (
    <FormScreen
      title={t(stored ? 'ledger.entry.edit' : 'ledger.entry.new')}
      form={form}
      onSubmit={submit}
      fieldErrors={{ account_archived: 'accountId', company_inactive: 'companyId' }}
    >
      <CompanyField control={control} name="companyId" label={t('common.company')} />
      <SelectField
        control={control}
        name="accountId"
        label={t('ledger.entry.account')}
        options={accounts}
        onChosen={(id) => form.setValue('direction', usualDirection(accountOf(id)?.sign ?? '-'))}
      />
      <TextField control={control} name="description" label={t('ledger.entry.description')} />
      <MoneyField control={control} name="amount" label={t('ledger.entry.amount')} />
      <SelectField
        control={control}
        name="direction"
        label={t('ledger.entry.direction')}
        options={directionSchema.options.map((value) => ({
          value,
          label: t(`ledger.directions.${value}`),
          detail: t(`ledger.entry.effects.${value}`),
        }))}
      />
      <DateField control={control} name="date" label={t('ledger.entry.date')} />
      {stored && (
        <DeleteButton
          label={t('ledger.entry.delete')}
          question={{ title: t('ledger.entry.deleteQuestion'), text: stored.description }}
          remove={remove}
          form={form}
        />
      )}
    </FormScreen>
  );
}
