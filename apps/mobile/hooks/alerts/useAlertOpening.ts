import { isValidRange, type AlertSubject, type DateRange, type InboxAlert, type Network } from '@ffm/models';
import { router, type Href } from 'expo-router';
import { useEffect, useState } from 'react';
import { i18n } from '@/locales';
import { refreshTopics } from '@/services/core/queryClient';
import { reloadMe } from '@/services/core/session';
import { alertService } from '@/services/entities/alerts';
import { useAlerts, type AlertTap } from '@/stores/alerts';
import { changeFilter } from '@/stores/filter';
import { clearInvoiceSearch } from '@/stores/invoiceSearch';
import { showToast } from '@/stores/overlays';
import { chooseNetwork, useSession } from '@/stores/session';
import { codeOf, describeError, isRefusal } from '@/utils/errors';
import { localDateAt } from '@/utils/format';
import { presets, rangeOf, type Period } from '@/utils/periods';

interface Destination {
  /** The tab to stand on. Left out, the screen opens over the present one. */
  tab?: Href;
  screen?: Href;
}

const INBOX: Destination = { tab: '/alerts' };

function destinationOf({ screen, recordId }: AlertSubject): Destination {
  if (screen === 'dashboard') return { tab: '/' };
  if (screen === 'invoices') return { tab: '/invoices' };
  return { screen: screen === 'invoice' ? `/invoices/${recordId}` : `/${screen}` };
}

function periodOf(range: DateRange, network: Network): Period {
  const today = localDateAt(Date.now(), network.utcOffsets);
  const preset = presets.find((preset) => {
    const { from, to } = rangeOf({ preset }, today);
    return from === range.from && to === range.to;
  });
  return preset ? { preset } : { preset: 'custom', ...range };
}

/** Moves to the alert's network, and sets the filter so that its subject is in view. */
async function focusOn({ networkId, subject }: InboxAlert): Promise<void> {
  const findNetwork = (): Network | undefined => useSession.getState().me?.networks.find(({ id }) => id === networkId);
  if (!findNetwork()) await reloadMe();
  const network = findNetwork();
  if (!network) return;
  const { screen, companyIds, period } = subject;
  if (screen !== 'invoice') {
    changeFilter(`${useSession.getState().me?.user.id}:${networkId}`, {
      companyIds: companyIds.length === 1 ? companyIds : [],
      ...(period && isValidRange(period) && { period: periodOf(period, network) }),
    });
  }
  if (networkId === useSession.getState().networkId) return;
  chooseNetwork(networkId);
  showToast(i18n.t('alerts.switchedNetwork', { name: network.name }), { tone: 'info' });
}

/** Reads the alert again, since it may have been undone, or left the user's scope, after it was shown. */
async function follow(tap: AlertTap): Promise<Destination> {
  if (tap.alertId === undefined) return INBOX;
  const params = { id: tap.alertId };
  try {
    const alert = await alertService.get({ params }).catch((error: unknown) => {
      if (isRefusal(error) || !tap.known) throw error;
      return tap.known;
    });
    if (alert.readAt === null)
      alertService.markRead({ params }).then(
        () => refreshTopics(['notifications']),
        () => undefined,
      );
    if (alert.undone) {
      showToast(i18n.t('alerts.wasUndone'), { tone: 'warning' });
      return INBOX;
    }
    await focusOn(alert);
    return destinationOf(alert.subject);
  } catch (error) {
    showToast(codeOf(error) === 'not_found' ? i18n.t('alerts.gone') : describeError(error), { tone: 'warning' });
    return INBOX;
  }
}

/** Opens what a tapped alert is about: from the inbox, the banner or the system, also at a cold start. */
export function useAlertOpening(): void {
  const tap = useAlerts((state) => state.tap);
  const [destination, setDestination] = useState<Destination>();

  useEffect(() => {
    if (!tap) return;
    const networkBefore = useSession.getState().networkId;
    void follow(tap).then((found) => {
      if (useAlerts.getState().tap !== tap) return;
      useAlerts.setState({ tap: null });
      const { networkId, me } = useSession.getState();
      // The inbox spans every network, so any will do for a user who has not chosen one.
      if (!networkId && me?.networks[0]) chooseNetwork(me.networks[0].id);
      setDestination(networkId === networkBefore ? { ...found } : { tab: '/alerts', ...found });
    });
  }, [tap]);

  // After the render that shows the chosen network's screens.
  useEffect(() => {
    if (destination?.tab === '/invoices') clearInvoiceSearch();
    if (destination?.tab) {
      if (router.canDismiss()) router.dismissTo(destination.tab);
      else router.navigate(destination.tab);
    }
    if (destination?.screen) router.push(destination.screen);
  }, [destination]);
}
