import { inviteFieldsSchema, roleSchema, type Invite, type InviteFields, type Member } from '@ffm/models';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { EmailField } from '@/components/auth/fields';
import { AppButton } from '@/components/buttons/AppButton';
import { CompaniesField, SelectField } from '@/components/form/Fields';
import { FormScreen } from '@/components/layout/FormScreen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import { useInviteRenewal, useMemberSave, useRevocation } from '@/hooks/members/useMembers';

// The API reads an empty list as all companies, so the form sends one only when that was chosen.
const schema = inviteFieldsSchema
  .extend({ allCompanies: z.boolean() })
  .refine(({ role, allCompanies, companyIds }) => role === 'admin' || allCompanies || companyIds.length > 0, {
    error: 'choose_companies',
    path: ['companyIds'],
  })
  .transform(({ allCompanies, ...fields }): InviteFields => (allCompanies ? { ...fields, companyIds: [] } : fields));

interface Props {
  /** Without one, the form invites. */
  member?: Member;
  onInvited: (invite: Invite) => void;
}

export function MemberForm({ member, onInvited }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, {
    email: member?.email ?? '',
    role: member?.role ?? 'manager',
    allCompanies: member?.allCompanies ?? false,
    companyIds: member?.companyIds ?? [],
  });
  const { control } = form;
  const isAdmin = useWatch({ control, name: 'role' }) === 'admin';
  const { value: allCompanies, onChange: setAllCompanies } = useController({ control, name: 'allCompanies' }).field;
  const save = useMemberSave(member?.id, onInvited);
  return (
    <FormScreen
      title={member ? (member.displayName ?? member.email) : t('members.invite')}
      subtitle={member?.displayName ? member.email : undefined}
      submitLabel={member ? undefined : t('members.createInvite')}
      form={form}
      onSubmit={save.run}
      fieldErrors={{ already_member: 'email', last_admin: 'role' }}
    >
      {!member && <EmailField control={control} name="email" autoComplete="off" />}
      <SelectField
        control={control}
        name="role"
        label={t('members.role')}
        options={roleSchema.options.map((value) => ({
          value,
          label: t(`common.roles.${value}`),
          detail: t(`members.roleDetails.${value}`),
        }))}
      />
      <SwitchRow
        label={t('filter.allCompanies')}
        detail={t('members.allCompaniesDetail')}
        value={isAdmin || allCompanies}
        onChange={setAllCompanies}
        disabled={isAdmin}
      />
      {!isAdmin && !allCompanies && (
        <CompaniesField control={control} name="companyIds" label={t('common.companies')} />
      )}
      {member && !form.formState.isDirty && <MemberActions member={member} onInvited={onInvited} />}
    </FormScreen>
  );
}

function MemberActions({ member, onInvited }: Required<Props>): ReactElement {
  const { t } = useTranslation();
  const renew = useInviteRenewal(member.id, onInvited);
  const revoke = useRevocation(member);
  return (
    <>
      {member.status === 'pending' && (
        <AppButton
          variant="outline"
          icon="link"
          label={t('members.renew')}
          busy={renew.busy}
          onPress={renew.attempt}
          writes
        />
      )}
      <AppButton variant="danger" label={revoke.label} disabled={revoke.busy} onPress={revoke.attempt} writes />
    </>
  );
}
