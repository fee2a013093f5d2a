import type { InboxAlert } from '@ffm/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Pile, Row } from '@/components/ui/Flex';
import { StatusPill } from '@/components/ui/StatusPill';
import { Tappable } from '@/components/ui/Tappable';
import { useFormat } from '@/hooks/core/useFormat';
import { tapAlert } from '@/stores/alerts';
import { useSession } from '@/stores/session';
import { radius, space, themedStyles, TOUCH_SIZE } from '@/styles/theme';
import { AlertMark } from './AlertMark';

export function AlertRow({ alert, onMarkRead }: { alert: InboxAlert; onMarkRead: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const isElsewhere = useSession(({ networkId }) => networkId !== alert.networkId);
  const isUnread = alert.readAt === null;
  return (
    <Row gap="none" align="flex-start" testID="alert-row" style={[styles.row, isUnread && styles.unread]}>
      <Tappable style={styles.message} onPress={() => tapAlert({ alertId: alert.id, known: alert })}>
        <Row gap="md" align="flex-start">
          <AlertMark type={alert.type} />
          <Pile gap="xs" grow>
            <AppText strong={isUnread}>{alert.title}</AppText>
            <AppText variant="small" color="soft">
              {alert.body}
            </AppText>
            <Row wrap>
              <AppText variant="caption" color="soft" figures>
                {format.time(alert.createdAt) + (isElsewhere ? ` · ${alert.networkName}` : '')}
              </AppText>
              {alert.undone && <StatusPill label={t('alerts.undone')} tone="warning" />}
            </Row>
          </Pile>
        </Row>
      </Tappable>
      <View style={styles.side}>
        {isUnread && (
          <Tappable aria-label={t('alerts.markRead', { title: alert.title })} onPress={onMarkRead}>
            <View style={styles.dot} />
          </Tappable>
        )}
      </View>
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { borderRadius: radius.md, borderWidth: 1, borderColor: palette.border, backgroundColor: palette.surface },
  unread: { borderColor: palette.primarySoft, backgroundColor: palette.tint },
  message: { flex: 1, paddingVertical: space.md, paddingLeft: space.md },
  side: { width: TOUCH_SIZE },
  dot: { alignSelf: 'center', width: 10, height: 10, borderRadius: radius.round, backgroundColor: palette.primary },
}));
