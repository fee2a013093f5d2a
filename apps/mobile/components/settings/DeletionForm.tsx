import { DELETION_WAIT_DAYS, meEndpoints, type DeletionEffect } from '@ffm/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '@/components/auth/fields';
import { AppButton } from '@/components/buttons/AppButton';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { useSchemaForm, useSubmit } from '@/hooks/core/useSchemaForm';
import { reloadMe, signOut } from '@/services/core/session';
import { meService } from '@/services/entities/accounts';
import { askToConfirm, showToast, type Question } from '@/stores/overlays';
import { goBack } from '@/utils/navigation';

export function DeletionForm({ deletedWithUser }: DeletionEffect): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(meEndpoints.requestDeletion.body, { password: '' });
  const warning =
    deletedWithUser.length > 0
      ? t('settings.deletion.withNetworks', { names: deletedWithUser.join(', '), days: DELETION_WAIT_DAYS })
      : t('settings.deletion.atOnce');

  async function confirm(): Promise<boolean> {
    const questions: Pick<Question, 'title' | 'typeToConfirm'>[] = deletedWithUser.map((name) => ({
      title: t('settings.deletion.networkTitle', { name }),
      typeToConfirm: { label: t('companies.typeName', { name }), expected: name },
    }));
    for (const question of questions.length > 0 ? questions : [{ title: t('settings.deletion.confirmTitle') }]) {
      if (!(await askToConfirm({ ...question, text: warning, confirmLabel: t('common.delete'), danger: true })))
        return false;
    }
    return true;
  }

  const { submit, busy, failure } = useSubmit({
    form,
    fieldErrors: { wrong_password: 'password' },
    onSubmit: async (body) => {
      if (!(await confirm())) return;
      const { status } = await meService.requestDeletion({ body });
      if (status === 'open') return reloadMe().then(goBack);
      await signOut();
      showToast(t('settings.deletion.done'));
    },
  });
  return (
    <>
      <AppText>{t('settings.deletion.what')}</AppText>
      <Notice tone="warning" text={warning} />
      <PasswordField control={form.control} name="password" onSubmitEditing={submit} />
      {failure ? <Notice tone="danger" text={failure} /> : null}
      <AppButton variant="danger" label={t('settings.deletion.submit')} onPress={submit} busy={busy} writes />
    </>
  );
}
