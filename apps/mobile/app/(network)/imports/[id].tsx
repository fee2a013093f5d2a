import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BatchScreen } from '@/components/imports/BatchScreen';
import { Allowed } from '@/components/layout/Allowed';

export default function ImportRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Allowed to="import">
      <BatchScreen id={id} />
    </Allowed>
  );
}
