import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/buttons/AppButton';
import { Notice } from '@/components/ui/Notice';
import { useSignInForm } from '@/hooks/auth/useAuthForms';
import { EmailField, PasswordField, SubmitRow } from './fields';

export function PasswordForm({ notice }: { notice?: string }): ReactElement {
  const { t } = useTranslation();
  const { form, submission } = useSignInForm();
  return (
    <>
      {notice && !submission.failure ? <Notice tone="warning" text={notice} /> : null}
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} name="password" enterKeyHint="go" onSubmitEditing={submission.submit} />
      <SubmitRow label={t('auth.signIn')} {...submission} />
      <AppButton variant="plain" label={t('auth.forgot.link')} onPress={() => router.push('/forgot-password')} />
    </>
  );
}
