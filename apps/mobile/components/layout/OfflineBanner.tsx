import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { useFormat } from '@/hooks/core/useFormat';
import { useOnline } from '@/stores/connection';
import { space, themedStyles } from '@/styles/theme';

export function OfflineBanner({ asOf }: { asOf?: number }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  if (useOnline()) return null;
  return (
    <Row role="alert" justify="center" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <AppText variant="small" color="warning" strong inBar style={styles.text}>
        {asOf ? t('common.offlineAsOf', { time: format.moment(asOf) }) : t('common.offline')}
      </AppText>
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  banner: { paddingHorizontal: space.lg, paddingVertical: space.sm, backgroundColor: palette.tones.warning.fill },
  text: { flexShrink: 1 },
}));
