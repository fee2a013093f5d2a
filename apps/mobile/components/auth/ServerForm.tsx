import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/buttons/AppButton';
import { TextField } from '@/components/form/Fields';
import { useServerForm } from '@/hooks/auth/useAuthForms';
import { SubmitRow, verbatim } from './fields';

export function ServerForm({ address, onDone }: { address: string | null; onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const { form, submission } = useServerForm(address, onDone);
  return (
    <>
      <TextField
        control={form.control}
        name="address"
        label={t('auth.server.label')}
        hint={t('auth.server.hint')}
        placeholder={t('auth.server.example')}
        icon="server-outline"
        inputMode="url"
        onSubmitEditing={submission.submit}
        {...verbatim}
      />
      <SubmitRow label={t('auth.server.connect')} {...submission} />
      {address ? <AppButton variant="plain" label={t('common.cancel')} onPress={onDone} /> : null}
    </>
  );
}
