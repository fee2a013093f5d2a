import { inviteTokenSchema } from '@ffm/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthFrame } from '@/components/auth/AuthFrame';
import { SubmitRow, verbatim } from '@/components/auth/fields';
import { AppButton } from '@/components/buttons/AppButton';
import { TextField } from '@/components/form/Fields';
import { InvitationCard } from '@/components/members/InvitationCard';
import { useLinkSecret } from '@/hooks/auth/useLinkSecret';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import { useInvitation } from '@/hooks/members/useInvitation';
import { describeError } from '@/utils/errors';
import { goBack } from '@/utils/navigation';

export default function JoinNetwork(): ReactElement {
  const { t } = useTranslation();
  const linkToken = useLinkSecret();
  const { invitation, error, busy, lookUp } = useInvitation(linkToken);
  const form = useSchemaForm(inviteTokenSchema, { token: linkToken ?? '' });
  const submit = (): void => void form.handleSubmit(({ token }) => lookUp(token))();
  return (
    <AuthFrame
      title={t('members.join.title')}
      footer={<AppButton variant="plain" label={t('common.back')} onPress={goBack} />}
    >
      {invitation ? (
        <InvitationCard {...invitation} />
      ) : (
        <>
          <TextField
            control={form.control}
            name="token"
            label={t('members.join.code')}
            icon="key-outline"
            onSubmitEditing={submit}
            {...verbatim}
          />
          <SubmitRow
            label={t('members.join.next')}
            submit={submit}
            busy={busy}
            failure={error ? describeError(error) : undefined}
          />
        </>
      )}
    </AuthFrame>
  );
}
