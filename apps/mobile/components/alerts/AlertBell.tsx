import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { useUnreadBadge } from '@/hooks/alerts/useUnreadBadge';
import { radius, space, themedStyles } from '@/styles/theme';

export function AlertBell(): ReactElement {
  const styles = useStyles();
  const { badge, label } = useUnreadBadge();
  return (
    <Tappable aria-label={label} onPress={() => router.navigate('/alerts')} style={styles.bell}>
      <Icon name={badge ? 'notifications' : 'notifications-outline'} size={24} />
      {badge && (
        <View style={styles.count}>
          <AppText variant="caption" color="onPrimary" strong inBar>
            {badge}
          </AppText>
        </View>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  bell: { alignItems: 'center' },
  count: {
    position: 'absolute',
    top: space.xs,
    right: 0,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: palette.tones.danger.text,
  },
}));
