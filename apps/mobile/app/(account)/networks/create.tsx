import { DEFAULT_TIME_ZONE, networkFieldsSchema } from '@ffm/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField, TextField } from '@/components/form/Fields';
import { FormScreen } from '@/components/layout/FormScreen';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import { useNetworkCreation } from '@/hooks/networks/useNetworkChanges';
import { cnpjInput } from '@/utils/typedCnpj';

const ZONES = [
  ['brasilia', DEFAULT_TIME_ZONE],
  ['amazon', 'America/Manaus'],
  ['acre', 'America/Rio_Branco'],
  ['noronha', 'America/Noronha'],
] as const;

export default function NewNetwork(): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(networkFieldsSchema, { name: '', holdingCnpj: '', timeZone: DEFAULT_TIME_ZONE });
  const create = useNetworkCreation();
  return (
    <FormScreen title={t('networks.create')} submitLabel={t('networks.create')} form={form} onSubmit={create.run}>
      <TextField control={form.control} name="name" label={t('networks.name')} autoCapitalize="words" />
      <TextField control={form.control} name="holdingCnpj" label={t('networks.holdingCnpj')} {...cnpjInput} />
      <SelectField
        control={form.control}
        name="timeZone"
        label={t('networks.timeZone')}
        hint={t('networks.timeZoneHint')}
        options={ZONES.map(([name, value]) => ({ value, label: t(`networks.zones.${name}`) }))}
      />
    </FormScreen>
  );
}
