import type { ReactElement } from 'react';
import { Allowed } from '@/components/layout/Allowed';
import { AccountForm } from '@/components/ledger/AccountForm';

export default function NewAccountScreen(): ReactElement {
  return (
    <Allowed to="editCatalog">
      <AccountForm />
    </Allowed>
  );
}
