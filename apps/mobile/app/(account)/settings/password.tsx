import { passwordChangeSchema } from '@ffm/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '@/components/auth/fields';
import { FormScreen } from '@/components/layout/FormScreen';
import { Notice } from '@/components/ui/Notice';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import { usePasswordChange } from '@/hooks/settings/useAccount';

export default function ChangePassword(): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(passwordChangeSchema, { currentPassword: '', newPassword: '' });
  const save = usePasswordChange();
  return (
    <FormScreen
      title={t('settings.password.title')}
      form={form}
      onSubmit={save.run}
      fieldErrors={{ wrong_password: 'currentPassword', password_too_common: 'newPassword' }}
    >
      <PasswordField control={form.control} name="currentPassword" label={t('settings.password.current')} />
      <PasswordField control={form.control} name="newPassword" label={t('auth.reset.newPassword')} isNew />
      <Notice text={t('settings.password.effect')} />
    </FormScreen>
  );
}
