import type { FeedKey } from '@ffm/models';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/buttons/IconButton';
import { IconLine } from '@/components/data/RecordCard';
import { ListScreen } from '@/components/layout/ListScreen';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Pile, Row } from '@/components/ui/Flex';
import { EmptyState } from '@/components/ui/States';
import { useCompanyChoices } from '@/hooks/core/useCompanies';
import { useFormat } from '@/hooks/core/useFormat';
import { useFeedKeys, useRevokeFeedKey } from '@/hooks/feedKeys/useFeedKeys';
import { askToConfirm } from '@/stores/overlays';

export function FeedKeyList(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { nameOf } = useCompanyChoices();
  const revoke = useRevokeFeedKey();

  const askToRevoke = async ({ id, label, companyId }: FeedKey): Promise<void> => {
    const confirmed = await askToConfirm({
      title: t('feedKeys.revoke.title', { label }),
      text: `${nameOf(companyId) ?? ''}\n\n${t('feedKeys.revoke.text')}`,
      confirmLabel: t('feedKeys.revoke.confirm'),
      danger: true,
    });
    if (confirmed) await revoke.attempt(id);
  };

  return (
    <ListScreen
      title={t('menu.rows.feedKeys')}
      query={useFeedKeys()}
      filter={false}
      items={({ items }) => items}
      searchIn={({ label, companyId }) => [label, nameOf(companyId)]}
      keyOf={({ id }) => id}
      renderItem={(key) => (
        <Card>
          <Row>
            <Pile gap="sm" grow>
              <AppText strong>{nameOf(key.companyId)}</AppText>
              <IconLine icon="key-outline" text={key.label} />
              <IconLine
                icon="pulse-outline"
                text={
                  key.lastUsedAt
                    ? t('feedKeys.lastUsed', { time: format.moment(key.lastUsedAt) })
                    : t('feedKeys.neverUsed')
                }
              />
            </Pile>
            <IconButton
              icon="trash-outline"
              color="danger"
              label={t('feedKeys.revoke.label', { label: key.label })}
              onPress={() => askToRevoke(key)}
              writes
            />
          </Row>
        </Card>
      )}
      empty={<EmptyState icon="key-outline" title={t('feedKeys.empty.title')} text={t('feedKeys.empty.text')} />}
      add={{ label: t('feedKeys.new'), onPress: () => router.push('/feed-keys/create') }}
    />
  );
}
