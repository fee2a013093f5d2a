import { DELETION_WAIT_DAYS, meEndpoints, type DeletionEffect } from '@ffm/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '@/components/auth/fields';
import { AppButton } from '@/components/buttons/AppButton';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { useSchemaForm, useSubmit } from '@/hooks/core/useSchemaForm';
import { useDeletionRequest } from '@/hooks/settings/useDeletion';

export function DeletionForm({ deletedWithUser }: DeletionEffect): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(meEndpoints.requestDeletion.body, { password: '' });
  const warning =
    deletedWithUser.length > 0
      ? t('settings.deletion.withNetworks', { names: deletedWithUser.join(', '), days: DELETION_WAIT_DAYS })
      : t('settings.deletion.atOnce');
  const { run } = useDeletionRequest(deletedWithUser, warning);
  const { submit, busy, failure } = useSubmit({ form, onSubmit: run, fieldErrors: { wrong_password: 'password' } });
  return (
    <>
      <AppText>{t('settings.deletion.what')}</AppText>
      <Notice tone="warning" text={warning} />
      <PasswordField control={form.control} name="password" onSubmitEditing={submit} />
      {failure ? <Notice tone="danger" text={failure} /> : null}
      <AppButton variant="danger" label={t('settings.deletion.submit')} onPress={submit} busy={busy} writes />
    </>
  );
}
