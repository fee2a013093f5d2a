import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/buttons/IconButton';
import { AppText } from '@/components/ui/AppText';
import { Pile, Row } from '@/components/ui/Flex';
import { useBottomInset } from '@/hooks/core/useBottomInset';
import { contentWidth, space, themedStyles, type ContentWidth } from '@/styles/theme';
import { goBack } from '@/utils/navigation';
import { DemoStrip } from './DemoStrip';
import { OfflineBanner } from './OfflineBanner';

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Icon buttons on the header's right. */
  actions?: ReactNode;
  /** On by default, except in the tabs. */
  back?: boolean;
  width?: ContentWidth;
}

/** Centres content on a wide screen. */
export function centred(width: ContentWidth): ViewStyle {
  return { width: '100%', maxWidth: contentWidth[width], alignSelf: 'center' };
}

/** The header and the offline banner over anything. `asOf` is when the data on show was read. */
export function Screen({
  title,
  subtitle,
  actions,
  back,
  width = 'reading',
  asOf,
  children,
}: ScreenProps & { asOf?: number; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const hasBack = back ?? !inTabs;
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <DemoStrip />
      <Row gap="xs" style={[styles.header, centred(width), hasBack && styles.withBack]}>
        {hasBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />}
        <Pile gap="none" grow>
          <AppText
            role="heading"
            variant={hasBack ? 'heading' : 'title'}
            inBar
            numberOfLines={hasBack || !subtitle ? 2 : 1}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="soft" inBar numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
        </Pile>
        {actions}
      </Row>
      <OfflineBanner asOf={asOf} />
      {children}
    </View>
  );
}

/** A screen's scrolling content, padded and clear of the home bar. */
export function ScrollBody({ width = 'reading', ...props }: ScrollViewProps & { width?: ContentWidth }): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + space.xxl;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.body, centred(width), { paddingBottom }]}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  header: { minHeight: 56, paddingVertical: space.xs, paddingLeft: space.lg, paddingRight: space.sm },
  withBack: { paddingLeft: space.xs },
  body: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.md },
}));
