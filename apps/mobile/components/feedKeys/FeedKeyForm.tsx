import { newFeedKeySchema } from '@ffm/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CompanyField, TextField } from '@/components/form/Fields';
import { FormScreen } from '@/components/layout/FormScreen';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import { useCreateFeedKey, type FeedAccess } from '@/hooks/feedKeys/useFeedKeys';

export function FeedKeyForm({ onIssued }: { onIssued: (access: FeedAccess) => void }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(newFeedKeySchema, { companyId: '', label: '' });
  const create = useCreateFeedKey();
  return (
    <FormScreen
      title={t('feedKeys.new')}
      form={form}
      submitLabel={t('feedKeys.create')}
      onSubmit={async (values) => onIssued(await create.run(values))}
    >
      <CompanyField control={form.control} name="companyId" label={t('common.company')} />
      <TextField control={form.control} name="label" label={t('feedKeys.label')} hint={t('feedKeys.labelHint')} />
    </FormScreen>
  );
}
