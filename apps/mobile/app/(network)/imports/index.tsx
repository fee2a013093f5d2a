import { importKindSchema } from '@ffm/models';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BatchList } from '@/components/imports/BatchList';
import { Allowed } from '@/components/layout/Allowed';

export default function ImportsRoute(): ReactElement {
  const kind = importKindSchema.catch('sales').parse(useLocalSearchParams().kind);
  return (
    <Allowed to="import">
      <BatchList kind={kind} onKindChange={(chosen) => router.setParams({ kind: chosen })} />
    </Allowed>
  );
}
