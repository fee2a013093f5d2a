import { alertTypeSchema, type AlertType } from '@ffm/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertMark } from '@/components/alerts/AlertMark';
import { PermissionHint } from '@/components/alerts/PermissionHint';
import { DetailScreen } from '@/components/layout/DataScreen';
import { AppText } from '@/components/ui/AppText';
import { Pile, Row } from '@/components/ui/Flex';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { askForAlerts } from '@/hooks/alerts/useAlertPermission';
import { useAlertPreferences } from '@/hooks/alerts/useInbox';
import { useOnline } from '@/stores/connection';

export default function AlertPreferenceList(): ReactElement {
  const { t } = useTranslation();
  const { query, save } = useAlertPreferences();
  const online = useOnline();
  const toggle = async (type: AlertType, on: boolean): Promise<void> => {
    if ((await save.attempt({ [type]: on })) && on) await askForAlerts();
  };
  return (
    <DetailScreen title={t('menu.rows.alertSettings')} query={query} width="form">
      {(preferences) => (
        <>
          <PermissionHint />
          {alertTypeSchema.options.map((type) => (
            <Row key={type} gap="md">
              <AlertMark type={type} />
              <Pile grow>
                <SwitchRow
                  label={t(`alerts.types.${type}.label`)}
                  detail={t(`alerts.types.${type}.detail`)}
                  value={preferences[type]}
                  disabled={!online}
                  onChange={(on) => toggle(type, on)}
                />
              </Pile>
            </Row>
          ))}
          <AppText variant="small" color="soft">
            {t('alerts.preferencesNote')}
          </AppText>
        </>
      )}
    </DetailScreen>
  );
}
