import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/buttons/AppButton';
import { Notice } from '@/components/ui/Notice';
import { askForAlerts, useAlertPermission } from '@/hooks/alerts/useAlertPermission';

/** Offers the system's question, or the way to the settings once it was refused. */
export function PermissionHint(): ReactElement | null {
  const { t } = useTranslation();
  const { permission, openSettings } = useAlertPermission();
  if (permission === 'askable') {
    return (
      <Notice icon="notifications-outline" text={t('alerts.permission.why')}>
        <AppButton label={t('alerts.permission.ask')} onPress={askForAlerts} />
      </Notice>
    );
  }
  if (permission !== 'denied') return null;
  return (
    <Notice
      tone="neutral"
      icon="notifications-off-outline"
      text={t(openSettings ? 'alerts.permission.denied' : 'alerts.permission.deniedInBrowser')}
    >
      {openSettings && (
        <AppButton variant="outline" label={t('alerts.permission.openSettings')} onPress={openSettings} />
      )}
    </Notice>
  );
}
