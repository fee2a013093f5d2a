import type { Dashboard } from '@ffm/models';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ChangePill } from '@/components/data/ChangePill';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useFormat } from '@/hooks/core/useFormat';
import { space } from '@/styles/theme';
import { hasComparison } from '@/utils/dashboard';
import { establishmentIcons } from './establishmentIcons';

const NARROWEST_CARD = 150;
const CHARACTER_WIDTH = 10;

export function TypeCards({ dashboard: { types, baseline } }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  // Two to a row on a phone, or one where an amount would not fit.
  const longest = Math.max(...types.map(({ total }) => format.money(total).length));
  const flexBasis = Math.max(NARROWEST_CARD, longest * CHARACTER_WIDTH + 2 * space.md) * fontScale;

  return (
    <Row role="group" aria-label={t('dashboard.types.title')} gap="md" align="stretch" wrap>
      {types.map(({ establishmentType: type, total, share, change }) => (
        <Card
          key={type}
          testID={`type-${type}`}
          onPress={() => router.push(`/breakdown?type=${type}`)}
          style={[styles.card, { flexBasis }]}
        >
          <Row gap="xs">
            <Icon name={establishmentIcons[type]} size={18} />
            <AppText variant="small" strong grow>
              {t(`common.establishmentTypes.${type}`)}
            </AppText>
            <Icon name="chevron-forward" size={16} color="soft" />
          </Row>
          <AppText variant="heading">{format.money(total)}</AppText>
          <ProgressBar fraction={share} />
          <Row gap="xs" justify="space-between" wrap>
            <AppText variant="caption" color="soft">
              {t('dashboard.types.share', { share: format.percent(share, share < 0.01 ? 1 : 0) })}
            </AppText>
            {hasComparison(baseline) && change !== null && <ChangePill change={change} />}
          </Row>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, gap: space.sm, padding: space.md },
});
