import { usePathname } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/buttons/IconButton';
import { AppText } from '@/components/ui/AppText';
import { Pile, Row } from '@/components/ui/Flex';
import { Tappable } from '@/components/ui/Tappable';
import { hideBanner, tapAlert, useAlerts } from '@/stores/alerts';
import { contentWidth, elevation, radius, space, themedStyles } from '@/styles/theme';
import { burstTitle } from '@/utils/burstTitle';
import { AlertMark } from './AlertMark';

const VISIBLE_MS = 6000;

/** The alerts that arrive while the app is in front. A burst shares one banner. */
export function AlertBanner(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const top = useSafeAreaInsets().top + space.sm;
  const burst = useAlerts((state) => state.banner);
  const path = usePathname();
  const newest = burst.at(-1);
  const isMixed = burst.some(({ type }) => type !== newest?.type);
  // These screens already show what the banner would say.
  const isRedundant =
    path === '/alerts' || (path.startsWith('/imports') && !isMixed && newest?.type === 'import_finished');
  const title = newest && burstTitle(newest, burst.length, isMixed);

  useEffect(() => {
    if (!title) return;
    if (isRedundant) return hideBanner();
    AccessibilityInfo.announceForAccessibility(title);
    const timer = setTimeout(hideBanner, VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [title, isRedundant]);

  return (
    <View aria-live="polite" style={[styles.host, { top }]}>
      {newest && !isRedundant && (
        <Row gap="none" testID="alert-banner" style={styles.banner}>
          <Tappable
            style={styles.message}
            onPress={() => tapAlert(burst.length === 1 ? { alertId: newest.id, known: newest } : {})}
          >
            <Row gap="md">
              <AlertMark type={newest.type} />
              <Pile gap="none" grow>
                <AppText strong numberOfLines={2}>
                  {title}
                </AppText>
                <AppText variant="small" color="soft" numberOfLines={4}>
                  {newest.body}
                </AppText>
              </Pile>
            </Row>
          </Tappable>
          <IconButton icon="close" color="soft" label={t('alerts.dismiss')} onPress={hideBanner} />
        </Row>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  host: { position: 'absolute', left: space.sm, right: space.sm, alignItems: 'center', pointerEvents: 'box-none' },
  banner: {
    width: '100%',
    maxWidth: contentWidth.form,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
    ...elevation.high,
  },
  message: { flex: 1, paddingVertical: space.md, paddingLeft: space.md },
}));
