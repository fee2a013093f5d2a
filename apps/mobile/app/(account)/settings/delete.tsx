import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { DetailScreen } from '@/components/layout/DataScreen';
import { DeletionForm } from '@/components/settings/DeletionForm';
import { Notice } from '@/components/ui/Notice';
import { useDeletionEffect } from '@/hooks/settings/useDeletion';

export default function DeleteAccount(): ReactElement {
  const { t } = useTranslation();
  const query = useDeletionEffect();
  return (
    <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
      <DetailScreen title={t('settings.deletion.title')} width="form" query={query}>
        {(effect) =>
          effect.needAnotherAdmin.length > 0 ? (
            <Notice
              tone="warning"
              text={t('settings.deletion.blocked', { names: effect.needAnotherAdmin.join(', ') })}
            />
          ) : (
            <DeletionForm {...effect} />
          )
        }
      </DetailScreen>
    </KeyboardAvoidingView>
  );
}
