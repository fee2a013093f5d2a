import { terminalFieldsSchema, type Terminal, type TerminalFields } from '@ffm/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { verbatim } from '@/components/auth/fields';
import { AppButton } from '@/components/buttons/AppButton';
import { TextField } from '@/components/form/Fields';
import { FormScreen } from '@/components/layout/FormScreen';
import { useCompanyWrite } from '@/hooks/companies/useCompany';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import { terminalService } from '@/services/entities/companies';
import { askToConfirm, showToast } from '@/stores/overlays';
import { goBack } from '@/utils/navigation';

export function TerminalForm({ companyId, terminal }: { companyId: string; terminal?: Terminal }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(terminalFieldsSchema, { code: terminal?.code ?? '', label: terminal?.label ?? '' });
  const save = useCompanyWrite((body: TerminalFields) =>
    terminal
      ? terminalService.update({ params: { id: terminal.id }, body })
      : terminalService.create({ params: { id: companyId }, body }),
  );
  return (
    <FormScreen
      title={t(terminal ? 'companies.terminals.edit' : 'companies.terminals.add')}
      form={form}
      onSubmit={(values) => save.run(values).then(goBack)}
      fieldErrors={{ terminal_code_taken: 'code', terminal_code_fixed: 'code' }}
    >
      <TextField
        control={form.control}
        name="code"
        label={t('companies.terminals.code')}
        hint={t('companies.terminals.codeHint')}
        {...verbatim}
      />
      <TextField control={form.control} name="label" label={t('companies.terminals.label')} />
      {terminal && !form.formState.isDirty && <TerminalRemoval {...terminal} />}
    </FormScreen>
  );
}

function TerminalRemoval({ id, label, archived }: Terminal): ReactElement {
  const { t } = useTranslation();
  const restore = useCompanyWrite(() =>
    terminalService.update({ params: { id }, body: { archived: false } }).then(goBack),
  );
  const remove = useCompanyWrite(async () => {
    const title = t('companies.removeTitle', { name: label });
    const text = t('companies.terminals.removeText');
    if (!(await askToConfirm({ title, text, confirmLabel: t('common.delete'), danger: true }))) return;
    const { deleted } = await terminalService.remove({ params: { id } });
    showToast(t(deleted ? 'companies.terminals.removed' : 'companies.terminals.wasArchived'));
    goBack();
  });
  return archived ? (
    <AppButton
      variant="outline"
      label={t('companies.terminals.restore')}
      busy={restore.busy}
      onPress={restore.attempt}
      writes
    />
  ) : (
    <AppButton
      variant="danger"
      label={t('companies.terminals.remove')}
      disabled={remove.busy}
      onPress={remove.attempt}
      writes
    />
  );
}
