import { DEFAULT_TIME_ZONE, networkFieldsSchema, type NetworkFields } from '@ffm/models';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField, TextField } from '@/components/form/Fields';
import { FormScreen } from '@/components/layout/FormScreen';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import { networkService } from '@/services/entities/accounts';
import { useSession } from '@/stores/session';
import { goHome } from '@/utils/navigation';
import { cnpjInput } from '@/utils/typedCnpj';

const ZONES = [
  ['brasilia', DEFAULT_TIME_ZONE],
  ['amazon', 'America/Manaus'],
  ['acre', 'America/Rio_Branco'],
  ['noronha', 'America/Noronha'],
] as const;

async function createNetwork(body: NetworkFields): Promise<void> {
  const network = await networkService.create({ body });
  // Taken from the answer: a second call could fail, and invite a second network.
  useSession.setState(({ me }) => ({
    me: me && { ...me, networks: [...me.networks.filter(({ id }) => id !== network.id), network] },
    networkId: network.id,
  }));
  goHome();
  router.push('/companies');
}

export default function NewNetwork(): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(networkFieldsSchema, { name: '', holdingCnpj: '', timeZone: DEFAULT_TIME_ZONE });
  return (
    <FormScreen title={t('networks.create')} submitLabel={t('networks.create')} form={form} onSubmit={createNetwork}>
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
