import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { radius, space, themedStyles, useIsWide } from '@/styles/theme';

const reports = [
  { name: 'hourly', icon: 'time-outline' },
  { name: 'products', icon: 'pricetags-outline' },
  { name: 'delivery', icon: 'bicycle-outline' },
] as const;

/** The reports that a unit's manager reads all day, one tap from the total. */
export function ReportLinks(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap={useIsWide() ? 'md' : 'sm'} align="stretch" wrap>
      {reports.map(({ name, icon }) => (
        <Tappable key={name} onPress={() => router.push(`/${name}`)} style={styles.link}>
          <Row gap="xs" justify="center">
            <Icon name={icon} size={18} />
            <AppText variant="small" color="primary" strong>
              {t(`dashboard.links.${name}`)}
            </AppText>
          </Row>
        </Tappable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  link: { flexGrow: 1, paddingHorizontal: space.sm, borderRadius: radius.sm, backgroundColor: palette.tint },
}));
