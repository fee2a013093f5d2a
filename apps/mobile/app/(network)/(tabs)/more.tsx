import { can } from '@ffm/models';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/data/Section';
import { menuSections } from '@/components/layout/menuSections';
import { Screen, ScrollBody } from '@/components/layout/Screen';
import { MenuRow } from '@/components/ui/MenuRow';
import { useNetwork } from '@/hooks/core/useAccess';
import { useOnline } from '@/stores/connection';

export default function MoreMenu(): ReactElement {
  const { t } = useTranslation();
  const network = useNetwork();
  const online = useOnline();
  const sections = menuSections
    .map(({ name, rows }) => ({ name, rows: rows.filter(({ needs = 'read' }) => can(network, needs)) }))
    .filter(({ rows }) => rows.length > 0);

  return (
    <Screen title={t('menu.tabs.more')} subtitle={`${t(`common.roles.${network.role}`)} · ${network.name}`}>
      <ScrollBody>
        {sections.map(({ name, rows }) => (
          <Section key={name} title={t(`menu.sections.${name}`)}>
            {rows.map(({ name, icon, path, onlineOnly }) => (
              <MenuRow
                key={name}
                icon={icon}
                label={t(`menu.rows.${name}`)}
                detail={onlineOnly && !online ? t('common.needsConnection') : undefined}
                disabled={onlineOnly && !online}
                onPress={() => router.push(path)}
              />
            ))}
          </Section>
        ))}
      </ScrollBody>
    </Screen>
  );
}
