import type { ReactElement } from 'react';
import { MixedSourceList } from '@/components/imports/MixedSources';
import { Allowed } from '@/components/layout/Allowed';

export default function TwoSourcesRoute(): ReactElement {
  return (
    <Allowed to="import">
      <MixedSourceList />
    </Allowed>
  );
}
