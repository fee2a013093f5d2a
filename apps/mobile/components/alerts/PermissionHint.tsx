import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppButton } from '@/components/buttons/AppButton';
import { Notice } from '@/components/ui/Notice';
import { askForAlerts, useAlertPermission } from '@/hooks/alerts/useAlertPermission';
import { space } from '@/styles/theme';

/** Offers the system's question, or the way to the settings once it was refused. */
export function PermissionHint(): ReactElement | null {
  const { t } = useTranslation();
  const { permission, openSettings } = useAlertPermission();
  if (permission === 'askable') {
    return (
      <Notice icon="notifications-outline" text={t('alerts.permission.why')}>
        <AppButton variant="plain" label={t('alerts.permission.ask')} onPress={askForAlerts} style={styles.action} />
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
        <AppButton
          variant="plain"
          label={t('alerts.permission.openSettings')}
          onPress={openSettings}
          style={styles.action}
        />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-start', marginLeft: -space.sm, marginVertical: -space.md },
});
