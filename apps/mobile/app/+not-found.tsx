import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/buttons/AppButton';
import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/States';
import { goHome } from '@/utils/navigation';

export default function MissingPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')} back={false}>
      <EmptyState icon="compass-outline" title={t('common.pageNotFound')}>
        <AppButton label={t('common.goHome')} onPress={goHome} />
      </EmptyState>
    </Screen>
  );
}
