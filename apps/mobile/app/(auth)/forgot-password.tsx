import { RESET_MINUTES } from '@ffm/models';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthFrame } from '@/components/auth/AuthFrame';
import { EmailField, SubmitRow } from '@/components/auth/fields';
import { AppButton } from '@/components/buttons/AppButton';
import { Notice } from '@/components/ui/Notice';
import { useResetRequestForm } from '@/hooks/auth/useAuthForms';
import { useAuthOptions } from '@/hooks/auth/useServer';

export default function ForgotPassword(): ReactElement {
  const { t } = useTranslation();
  const { mailEnabled } = useAuthOptions();
  return (
    <AuthFrame
      title={t('auth.forgot.title')}
      footer={<AppButton variant="plain" label={t('auth.backToSignIn')} onPress={() => router.dismissTo('/sign-in')} />}
    >
      {mailEnabled ? <LinkRequest /> : <Notice text={t('auth.forgot.noMail')} />}
    </AuthFrame>
  );
}

function LinkRequest(): ReactElement {
  const { t } = useTranslation();
  const [sentTo, setSentTo] = useState<string>();
  const { form, submission } = useResetRequestForm(setSentTo);
  if (sentTo) return <Notice tone="success" text={t('auth.forgot.sent', { email: sentTo, minutes: RESET_MINUTES })} />;
  return (
    <>
      <EmailField control={form.control} name="email" enterKeyHint="send" onSubmitEditing={submission.submit} />
      <SubmitRow label={t('auth.forgot.send')} {...submission} />
    </>
  );
}
