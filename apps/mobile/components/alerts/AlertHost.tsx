import type { ReactElement } from 'react';
import { useAlertDelivery, useIconCount } from '@/hooks/alerts/useAlertDelivery';
import { useAlertOpening } from '@/hooks/alerts/useAlertOpening';
import { useSession } from '@/stores/session';
import { AlertBanner } from './AlertBanner';

/** Receives alerts, shows them and opens them. It sits beside the root navigator, since alerts span every network. */
export function AlertHost(): ReactElement | null {
  useAlertDelivery();
  return useSession(({ status }) => status === 'signedIn') ? <SignedInAlerts /> : null;
}

function SignedInAlerts(): ReactElement {
  useIconCount();
  useAlertOpening();
  return <AlertBanner />;
}
