import type { InboxAlert } from '@ffm/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconLine } from '@/components/data/RecordCard';
import { AppText } from '@/components/ui/AppText';
import { Pile, Row } from '@/components/ui/Flex';
import { StatusPill } from '@/components/ui/StatusPill';
import { Tappable } from '@/components/ui/Tappable';
import { useFormat } from '@/hooks/core/useFormat';
import { tapAlert } from '@/stores/alerts';
import { useSession } from '@/stores/session';
import { radius, space, themedStyles } from '@/styles/theme';
import { AlertMark } from './AlertMark';

export function AlertRow({ alert, onMarkRead }: { alert: InboxAlert; onMarkRead: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const isElsewhere = useSession(({ networkId }) => networkId !== alert.networkId);
  const isUnread = alert.readAt === null;
  return (
    <View testID="alert-row" style={[styles.row, isUnread && styles.unread]}>
      <Tappable style={styles.message} onPress={() => tapAlert({ alertId: alert.id, known: alert })}>
        <Row gap="md" align="flex-start">
          <Pile gap="xs" align="center">
            <AlertMark type={alert.type} />
            <AppText variant="caption" color="soft" figures inBar>
              {format.time(alert.createdAt)}
            </AppText>
          </Pile>
          <Pile gap="xs" grow>
            <AppText variant="small" strong color={isUnread ? 'text' : 'soft'} style={styles.title}>
              {alert.title}
            </AppText>
            <AppText variant="small" color={isUnread ? 'text' : 'soft'}>
              {alert.body}
            </AppText>
            {isElsewhere && <IconLine icon="git-network-outline" text={alert.networkName} />}
            {alert.undone && (
              <Row>
                <StatusPill label={t('alerts.undone')} tone="warning" />
              </Row>
            )}
          </Pile>
        </Row>
      </Tappable>
      {isUnread && (
        <Tappable aria-label={t('alerts.markRead', { title: alert.title })} onPress={onMarkRead} style={styles.corner}>
          <View style={styles.dot} />
        </Tappable>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { borderRadius: radius.md, borderWidth: 1, borderColor: palette.border, backgroundColor: palette.surface },
  unread: { borderColor: palette.tint, backgroundColor: palette.tint },
  message: { padding: space.md },
  title: { marginRight: space.xl },
  corner: { position: 'absolute', top: 0, right: 0 },
  dot: { alignSelf: 'center', width: 10, height: 10, borderRadius: radius.round, backgroundColor: palette.primary },
}));
