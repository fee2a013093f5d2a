import { credentialsSchema } from '@ffm/models';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/buttons/AppButton';
import { Notice } from '@/components/ui/Notice';
import { useSchemaForm, useSubmit } from '@/hooks/core/useSchemaForm';
import { signInWithPassword } from '@/services/core/signIn';
import { useHeldInvite } from '@/stores/invite';
import { useSession } from '@/stores/session';
import { EmailField, PasswordField, SubmitRow } from './fields';

export function PasswordForm({ notice }: { notice?: string }): ReactElement {
  const { t } = useTranslation();
  const email = useHeldInvite.getState().email ?? useSession.getState().me?.user.email ?? '';
  const form = useSchemaForm(credentialsSchema, { email, password: '' });
  const submission = useSubmit({ form, onSubmit: signInWithPassword });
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
