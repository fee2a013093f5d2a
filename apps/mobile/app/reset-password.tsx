import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthFrame } from '@/components/auth/AuthFrame';
import { PasswordField, SubmitRow } from '@/components/auth/fields';
import { AppButton } from '@/components/buttons/AppButton';
import { Notice } from '@/components/ui/Notice';
import { useResetForm } from '@/hooks/auth/useAuthForms';
import { useLinkSecret } from '@/hooks/auth/useLinkSecret';
import { describeCode } from '@/utils/errors';
import { goHome } from '@/utils/navigation';

export default function ResetPassword(): ReactElement {
  const { t } = useTranslation();
  const token = useLinkSecret() ?? '';
  const { form, submission } = useResetForm(token);
  return (
    <AuthFrame
      title={t('auth.reset.title')}
      footer={<AppButton variant="plain" label={t('common.goHome')} onPress={goHome} />}
    >
      {token ? (
        <>
          <PasswordField
            control={form.control}
            name="newPassword"
            label={t('auth.reset.newPassword')}
            isNew
            onSubmitEditing={submission.submit}
          />
          <SubmitRow label={t('auth.reset.submit')} {...submission} />
        </>
      ) : (
        <Notice tone="danger" text={describeCode('reset_invalid')} />
      )}
    </AuthFrame>
  );
}
