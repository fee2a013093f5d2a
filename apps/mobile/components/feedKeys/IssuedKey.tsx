import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/buttons/AppButton';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { AppText } from '@/components/ui/AppText';
import { TitledCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import type { FeedAccess } from '@/hooks/feedKeys/useFeedKeys';
import { showToast } from '@/stores/overlays';
import { goBack } from '@/utils/navigation';

/** The only time that a key is shown. */
export function IssuedKey({ access }: { access: FeedAccess }): ReactElement {
  const { t } = useTranslation();
  const copy = async (text: string): Promise<void> => {
    if (await setStringAsync(text)) showToast(t('feedKeys.issued.copied'));
  };
  return (
    <Screen title={t('feedKeys.issued.title')} width="form">
      <ScrollBody width="form">
        <Notice tone="warning" text={t('feedKeys.issued.once')} />
        {(['key', 'address'] as const).map((part) => (
          <TitledCard key={part} title={t(`feedKeys.issued.${part}.title`)}>
            <AppText variant="small" testID={`feed-${part}`} selectable>
              {access[part]}
            </AppText>
            <AppButton
              variant="outline"
              icon="copy-outline"
              label={t(`feedKeys.issued.${part}.copy`)}
              onPress={() => copy(access[part])}
            />
          </TitledCard>
        ))}
        <AppButton label={t('feedKeys.issued.done')} onPress={goBack} />
      </ScrollBody>
    </Screen>
  );
}
