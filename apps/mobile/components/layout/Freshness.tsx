import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { ErrorState, LoadingState } from '@/components/ui/States';
import { Tappable } from '@/components/ui/Tappable';
import { useFormat } from '@/hooks/core/useFormat';
import type { Loaded } from '@/hooks/core/useServerData';
import { space, usePalette } from '@/styles/theme';
import { isUnreachable } from '@/utils/errors';

type Props = { query: Loaded<unknown> };

/** Stands in for data that has not come. */
export function MissingData({ query }: Props): ReactElement {
  return query.error ? <ErrorState error={query.error} onRetry={query.refresh} /> : <LoadingState />;
}

/** Says that the data on show could not be refreshed. Offline, the banner says so instead. */
export function RefreshFailure({ query }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (query.data === undefined || !query.error || isUnreachable(query.error)) return null;
  return (
    <Tappable onPress={query.refresh}>
      <Notice tone="danger" icon="refresh" text={t('common.couldNotLoad')} />
    </Tappable>
  );
}

/** The header's second line: what the screen names, then when its data was read. */
export function useFreshnessLine({ updatedAt }: Loaded<unknown>, subtitle?: string): string {
  const { t } = useTranslation();
  const format = useFormat();
  const updated = updatedAt === undefined ? undefined : t('common.lastUpdated', { time: format.moment(updatedAt) });
  // A space keeps the line's height while there is nothing to say.
  return [updated, subtitle].filter(Boolean).join(' · ') || '\u00a0';
}

/** Fades the previous filter's figures, and hides them from screen readers, until the new ones come. */
export function OutdatedVeil({ query: { outdated }, children }: Props & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { primary } = usePalette();
  return (
    <View aria-busy={outdated} style={styles.fill}>
      <View
        testID={outdated ? 'outdated' : undefined}
        aria-hidden={outdated}
        style={[styles.fill, outdated && styles.faded]}
      >
        {children}
      </View>
      {outdated && (
        <View style={styles.cover}>
          <Card>
            <Row>
              <ActivityIndicator aria-hidden color={primary} />
              <AppText variant="small" strong>
                {t('common.loading')}
              </AppText>
            </Row>
          </Card>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  faded: { opacity: 0.25 },
  cover: { position: 'absolute', top: space.xxxl, left: 0, right: 0, alignItems: 'center', pointerEvents: 'none' },
});
