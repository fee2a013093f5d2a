import type { DeletionRequest } from '@ffm/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/buttons/AppButton';
import { Notice } from '@/components/ui/Notice';
import { useFormat } from '@/hooks/core/useFormat';
import { useDeletionCancelling } from '@/hooks/settings/useDeletion';

export function OpenDeletion({ dueAt }: DeletionRequest): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const cancel = useDeletionCancelling();
  return (
    <Notice tone="danger" text={t('settings.deletion.open', { date: format.dateTime(dueAt) })}>
      <AppButton label={t('settings.deletion.cancel')} busy={cancel.busy} onPress={cancel.attempt} writes />
    </Notice>
  );
}
