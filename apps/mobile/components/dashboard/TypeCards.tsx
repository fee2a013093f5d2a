import type { Dashboard } from '@ffm/models';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ChangePill } from '@/components/data/ChangePill';
import { AppText, LARGEST_FONT_SCALE } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useFormat } from '@/hooks/core/useFormat';
import { space } from '@/styles/theme';
import { hasComparison } from '@/utils/dashboard';
import { establishmentIcons } from './establishmentIcons';

const NARROWEST_CARD = 150;
/** Of an amount at the body's size. */
const CHARACTER_WIDTH = 9;
const AROUND_AMOUNT = 2 * space.md + 2;

export function TypeCards({ dashboard: { types, baseline } }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { fontScale, width } = useWindowDimensions();
  // Two to a row on a phone. Where an amount would not fit, each takes a row and is less tall.
  const longest = Math.max(...types.map(({ total }) => format.money(total).length));
  const flexBasis =
    Math.max(NARROWEST_CARD, longest * CHARACTER_WIDTH + AROUND_AMOUNT) * Math.min(fontScale, LARGEST_FONT_SCALE);
  const asRows = 2 * flexBasis + space.md > width - 2 * space.lg;

  return (
    <Row role="group" aria-label={t('dashboard.types.title')} gap={asRows ? 'sm' : 'md'} align="stretch" wrap>
      {types.map(({ establishmentType: type, total, share, change }) => {
        const amount = <AppText strong>{format.money(total)}</AppText>;
        const bar = <ProgressBar fraction={share} />;
        return (
          <Card
            key={type}
            testID={`type-${type}`}
            onPress={() => router.push(`/breakdown?type=${type}`)}
            style={[styles.card, { flexBasis: asRows ? '100%' : flexBasis }]}
          >
            <Row gap="xs">
              <Row gap="xs" justify="space-between" wrap grow>
                <Row gap="xs">
                  <Icon name={establishmentIcons[type]} size={18} />
                  <AppText variant="small">{t(`common.establishmentTypes.${type}`)}</AppText>
                </Row>
                {asRows && amount}
              </Row>
              <Icon name="chevron-forward" size={16} color="soft" />
            </Row>
            {!asRows && amount}
            {!asRows && bar}
            <Row gap={asRows ? 'sm' : 'xs'} justify="space-between" wrap>
              {asRows && <View style={styles.track}>{bar}</View>}
              <AppText variant="caption" color="soft">
                {t('dashboard.types.share', { share: format.percent(share, share > 0 && share < 0.01 ? 1 : 0) })}
              </AppText>
              {hasComparison(baseline) && change !== null && <ChangePill change={change} />}
            </Row>
          </Card>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { width: '36%', marginRight: 'auto' },
  card: { flexGrow: 1, flexShrink: 1, gap: space.sm, padding: space.md },
});
