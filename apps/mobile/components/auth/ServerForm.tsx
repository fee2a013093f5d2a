import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppButton } from '@/components/buttons/AppButton';
import { TextField } from '@/components/form/Fields';
import { useSchemaForm, useSubmit } from '@/hooks/core/useSchemaForm';
import { serverAddressSchema } from '@/services/core/serverAddress';
import { connectToServer } from '@/services/core/signIn';
import { SubmitRow, verbatim } from './fields';

const schema = z.object({ address: serverAddressSchema });

export function ServerForm({ address, onDone }: { address: string | null; onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, { address: address ?? '' });
  const submission = useSubmit({
    form,
    onSubmit: (values) => connectToServer(values.address).then(onDone),
    fieldErrors: { not_our_server: 'address' },
  });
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
