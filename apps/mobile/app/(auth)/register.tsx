import { registrationSchema } from '@ffm/models';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthFrame } from '@/components/auth/AuthFrame';
import { EmailField, PasswordField, SubmitRow } from '@/components/auth/fields';
import { AppButton } from '@/components/buttons/AppButton';
import { TextField } from '@/components/form/Fields';
import { useSchemaForm, useSubmit } from '@/hooks/core/useSchemaForm';
import { createAccount } from '@/services/core/signIn';
import { useHeldInvite } from '@/stores/invite';

export default function NewAccount(): ReactElement {
  const { t } = useTranslation();
  const invite = useHeldInvite();
  const form = useSchemaForm(registrationSchema, { displayName: '', email: invite.email ?? '', password: '' });
  const { control, setFocus } = form;
  const submission = useSubmit({
    form,
    onSubmit: (values) => createAccount({ ...values, inviteToken: invite.token }),
    fieldErrors: { email_taken: 'email', invite_for_another: 'email', password_too_common: 'password' },
  });
  return (
    <AuthFrame
      title={t('auth.register')}
      footer={<AppButton variant="plain" label={t('auth.haveAccount')} onPress={() => router.dismissTo('/sign-in')} />}
    >
      <TextField
        control={control}
        name="displayName"
        label={t('auth.name')}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <EmailField control={control} name="email" enterKeyHint="next" onSubmitEditing={() => setFocus('password')} />
      <PasswordField control={control} name="password" isNew enterKeyHint="go" onSubmitEditing={submission.submit} />
      <SubmitRow label={t('auth.register')} {...submission} />
    </AuthFrame>
  );
}
