import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Allowed } from '@/components/layout/Allowed';
import { WhenLoaded } from '@/components/layout/DataScreen';
import { TargetForm } from '@/components/targets/TargetForm';
import { useTargets } from '@/hooks/targets/useTargets';

export default function TargetEditor(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Allowed to="editTargets">
      <WhenLoaded title={t('menu.rows.targets')} query={useTargets()}>
        {(rows) => {
          const targets = rows.find(({ company }) => company.id === id);
          return targets ? <TargetForm {...targets} /> : <Redirect href="/targets" />;
        }}
      </WhenLoaded>
    </Allowed>
  );
}
