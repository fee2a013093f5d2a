import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChangePill } from '@/components/data/ChangePill';
import { AppText } from '@/components/ui/AppText';
import { TitledCard } from '@/components/ui/Card';
import { Pile } from '@/components/ui/Flex';
import { useFormat } from '@/hooks/core/useFormat';
import { space } from '@/styles/theme';
import type { Mover } from '@/utils/dashboard';
import { CompanyLine } from './CompanyLine';

export function MoversCard({ rises, falls }: { rises: Mover[]; falls: Mover[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <TitledCard testID="movers" icon="swap-vertical-outline" title={t('dashboard.movers.title')}>
      <Movers title={t('dashboard.movers.rises')} companies={rises} />
      <Movers title={t('dashboard.movers.falls')} companies={falls} />
    </TitledCard>
  );
}

function Movers({ title, companies }: { title: string; companies: Mover[] }): ReactElement | null {
  const format = useFormat();
  if (companies.length === 0) return null;
  return (
    <Pile gap="none">
      <AppText variant="caption" color="soft" strong style={styles.title}>
        {title}
      </AppText>
      {companies.map(({ companyId, name, total, change }) => (
        <CompanyLine key={companyId} companyId={companyId} name={name} detail={format.money(total)}>
          <ChangePill change={change} />
        </CompanyLine>
      ))}
    </Pile>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: space.sm },
});
