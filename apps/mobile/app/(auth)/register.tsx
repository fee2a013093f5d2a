import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthFrame } from '@/components/auth/AuthFrame';
import { EmailField, PasswordField, SubmitRow } from '@/components/auth/fields';
import { AppButton } from '@/components/buttons/AppButton';
import { TextField } from '@/components/form/Fields';
import { useRegistrationForm } from '@/hooks/auth/useAuthForms';

export default function NewAccount(): ReactElement {
  const { t } = useTranslation();
  const { form, submission } = useRegistrationForm();
  const { control, setFocus } = form;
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
