import { authEndpoints } from '@ffm/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthFrame } from '@/components/auth/AuthFrame';
import { PasswordField, SubmitRow } from '@/components/auth/fields';
import { AppButton } from '@/components/buttons/AppButton';
import { Notice } from '@/components/ui/Notice';
import { useLinkSecret } from '@/hooks/auth/useLinkSecret';
import { useSchemaForm, useSubmit } from '@/hooks/core/useSchemaForm';
import { signOut } from '@/services/core/session';
import { signInService } from '@/services/entities/accounts';
import { showToast } from '@/stores/overlays';
import { describeCode } from '@/utils/errors';
import { goHome } from '@/utils/navigation';

const schema = authEndpoints.resetPassword.body.omit({ token: true });

export default function ResetPassword(): ReactElement {
  const { t } = useTranslation();
  const token = useLinkSecret() ?? '';
  const form = useSchemaForm(schema, { newPassword: '' });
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
