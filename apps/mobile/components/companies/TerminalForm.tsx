import { terminalFieldsSchema, type Terminal } from '@ffm/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { verbatim } from '@/components/auth/fields';
import { AppButton } from '@/components/buttons/AppButton';
import { TextField } from '@/components/form/Fields';
import { FormScreen } from '@/components/layout/FormScreen';
import { useTerminalSave, useTerminalStanding } from '@/hooks/companies/useTerminalChanges';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import { goBack } from '@/utils/navigation';

export function TerminalForm({ companyId, terminal }: { companyId: string; terminal?: Terminal }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(terminalFieldsSchema, { code: terminal?.code ?? '', label: terminal?.label ?? '' });
  const save = useTerminalSave(companyId, terminal?.id);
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

function TerminalRemoval(terminal: Terminal): ReactElement {
  const { t } = useTranslation();
  const { busy, attempt } = useTerminalStanding(terminal);
  const label = t(terminal.archived ? 'companies.terminals.restore' : 'companies.terminals.remove');
  return (
    <AppButton
      variant={terminal.archived ? 'outline' : 'danger'}
      label={label}
      disabled={busy}
      onPress={attempt}
      writes
    />
  );
}
