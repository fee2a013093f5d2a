import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { AppButton } from '@/components/buttons/AppButton';
import { DetailScreen } from '@/components/layout/DataScreen';
import { DeletionForm } from '@/components/settings/DeletionForm';
import { Notice } from '@/components/ui/Notice';
import { useDeletionEffect } from '@/hooks/settings/useDeletion';
import { activeNetworkOf, useSession } from '@/stores/session';

export default function DeleteAccount(): ReactElement {
  const { t } = useTranslation();
  const query = useDeletionEffect();
  const current = useSession((session) => activeNetworkOf(session)?.name);
  return (
    <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
      <DetailScreen title={t('settings.deletion.title')} width="form" query={query}>
        {(effect) =>
          effect.needAnotherAdmin.length > 0 ? (
            <Notice tone="warning" text={t('settings.deletion.blocked', { names: effect.needAnotherAdmin.join(', ') })}>
              {current && effect.needAnotherAdmin.includes(current) && (
                <AppButton variant="outline" label={t('menu.rows.members')} onPress={() => router.push('/members')} />
              )}
            </Notice>
          ) : (
            <DeletionForm {...effect} />
          )
        }
      </DetailScreen>
    </KeyboardAvoidingView>
  );
}
