import { authEndpoints, credentialsSchema, registrationSchema, type Credentials, type Registration } from '@ffm/models';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSchemaForm, useSubmit, type SchemaForm } from '@/hooks/core/useSchemaForm';
import { serverAddressSchema } from '@/services/core/serverAddress';
import { signOut } from '@/services/core/session';
import { connectToServer, createAccount, signInWithPassword } from '@/services/core/signIn';
import { signInService } from '@/services/entities/accounts';
import { useHeldInvite } from '@/stores/invite';
import { showToast } from '@/stores/overlays';
import { useSession } from '@/stores/session';
import { goHome } from '@/utils/navigation';

interface CardForm<Values extends FieldValues> {
  form: SchemaForm<Values, Values>;
  submission: ReturnType<typeof useSubmit>;
}

export function useSignInForm(): CardForm<Credentials> {
  const email = useHeldInvite.getState().email ?? useSession.getState().me?.user.email ?? '';
  const form = useSchemaForm(credentialsSchema, { email, password: '' });
  return { form, submission: useSubmit({ form, onSubmit: signInWithPassword }) };
}

export function useRegistrationForm(): CardForm<Registration> {
  const invite = useHeldInvite();
  const form = useSchemaForm(registrationSchema, { displayName: '', email: invite.email ?? '', password: '' });
  const submission = useSubmit({
    form,
    onSubmit: (values) => createAccount({ ...values, inviteToken: invite.token }),
    fieldErrors: { email_taken: 'email', invite_for_another: 'email', password_too_common: 'password' },
  });
  return { form, submission };
}

export function useResetRequestForm(onSent: (email: string) => void): CardForm<{ email: string }> {
  const form = useSchemaForm(authEndpoints.forgotPassword.body, { email: '' });
  const submission = useSubmit({
    form,
    onSubmit: (body) => signInService.forgotPassword({ body }).then(() => onSent(body.email)),
  });
  return { form, submission };
}

const resetSchema = authEndpoints.resetPassword.body.omit({ token: true });

export function useResetForm(token: string): CardForm<{ newPassword: string }> {
  const { t } = useTranslation();
  const form = useSchemaForm(resetSchema, { newPassword: '' });
  const submission = useSubmit({
    form,
    fieldErrors: { password_too_common: 'newPassword' },
    onSubmit: async ({ newPassword }) => {
      await signInService.resetPassword({ body: { token, newPassword } });
      await signOut();
      showToast(t('auth.reset.done'));
      goHome();
    },
  });
  return { form, submission };
}

const serverSchema = z.object({ address: serverAddressSchema });

export function useServerForm(address: string | null, onConnected: () => void): CardForm<{ address: string }> {
  const form = useSchemaForm(serverSchema, { address: address ?? '' });
  const submission = useSubmit({
    form,
    onSubmit: (values) => connectToServer(values.address).then(onConnected),
    fieldErrors: { not_our_server: 'address' },
  });
  return { form, submission };
}
