import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AppButton } from '@/components/buttons/AppButton';
import { radius, space, themedStyles, usePalette } from '@/styles/theme';
import { describeError, isRefusal, isUnreachable } from '@/utils/errors';
import { AppText } from './AppText';
import { Pile } from './Flex';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  text?: string;
  /** Usually a button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <Pile align="center" style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={28} />
      </View>
      <AppText variant="heading" align="center">
        {title}
      </AppText>
      {text ? (
        <AppText variant="small" color="soft" align="center">
          {text}
        </AppText>
      ) : null}
      {children}
    </Pile>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const unreachable = isUnreachable(error);
  const cause = isRefusal(error) ? describeError(error) : undefined;
  return (
    <EmptyState
      icon={unreachable ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t('common.couldNotLoad')}
      text={unreachable ? t('common.nothingSaved') : cause}
    >
      <AppButton label={t('common.retry')} icon="refresh" variant="outline" onPress={onRetry} />
    </EmptyState>
  );
}

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const { primary } = usePalette();
  return <ActivityIndicator aria-label={t('common.loading')} size="large" color={primary} style={useStyles().state} />;
}

const useStyles = themedStyles((palette) => ({
  state: { alignSelf: 'center', maxWidth: 420, paddingHorizontal: space.lg, paddingVertical: space.xxxl },
  disc: { padding: space.lg, borderRadius: radius.round, backgroundColor: palette.tint },
}));
