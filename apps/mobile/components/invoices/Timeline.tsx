import type { InvoiceDetail, TimelineEntry } from '@ffm/models';
import { joinPresent, writeClock } from '@ffm/nfe/danfe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Pile, Row } from '@/components/ui/Flex';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { StatusPill } from '@/components/ui/StatusPill';
import { useFormat } from '@/hooks/core/useFormat';
import { space, themedStyles, type Tone } from '@/styles/theme';
import { PaneList, type PaneProps } from './PaneList';

type Step = Partial<Omit<TimelineEntry, 'kind'>> & { kind: TimelineEntry['kind'] | 'issue' };

const LOOKS: Record<Step['kind'], [IconName, Tone]> = {
  issue: ['document-text', 'neutral'],
  authorization: ['checkmark-circle', 'success'],
  denial: ['ban', 'danger'],
  cancellation: ['close-circle', 'danger'],
  correction: ['create', 'info'],
  statement: ['chatbox-ellipses', 'neutral'],
  other: ['information-circle', 'neutral'],
};

function TimelineStep({ step, isLast }: { step: Step; isLast: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { kind, type, sequence, description, text, occurredAt, protocolNumber, standing } = step;
  const [icon, tone] = LOOKS[kind];
  const isReplaced = kind === 'correction' && !standing;
  const facts = [
    // As written in the file, like the DANFE's times.
    occurredAt && `${format.date(occurredAt.slice(0, 10))} ${writeClock(occurredAt)}`.trim(),
    protocolNumber && t('invoices.timeline.protocol', { number: protocolNumber }),
  ];
  const wording = joinPresent([kind === 'statement' || kind === 'other' ? description : null, text], '\n');
  return (
    <Row align="stretch" gap="md">
      <Pile gap="none" align="center">
        <Icon name={icon} size={22} color={isReplaced ? 'soft' : tone} />
        {!isLast && <View style={styles.thread} />}
      </Pile>
      <Pile gap="xs" grow style={styles.step}>
        <Row wrap>
          <AppText strong style={styles.name}>
            {t(`invoices.timeline.${kind}`, { sequence, type })}
          </AppText>
          {kind === 'correction' && (
            <StatusPill
              tone={standing ? 'info' : 'neutral'}
              label={t(standing ? 'invoices.timeline.standing' : 'invoices.timeline.replaced')}
            />
          )}
        </Row>
        <AppText variant="caption" color="soft" selectable>
          {joinPresent(facts, ' · ')}
        </AppText>
        {wording !== '' && (
          <AppText variant="small" color={isReplaced ? 'soft' : 'text'} selectable>
            {wording}
          </AppText>
        )}
      </Pile>
    </Row>
  );
}

export function Timeline({ invoice, ...pane }: PaneProps & { invoice: InvoiceDetail }): ReactElement {
  const { t } = useTranslation();
  const steps: Step[] = [{ kind: 'issue', occurredAt: invoice.document.issuedAt }, ...invoice.timeline];
  return (
    <PaneList
      {...pane}
      data={steps}
      renderItem={({ item, index }) => <TimelineStep step={item} isLast={index === steps.length - 1} />}
      ListFooterComponent={<Notice tone="neutral" text={t('invoices.timeline.source')} />}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  thread: { flex: 1, width: 2, marginVertical: space.xs, backgroundColor: palette.border },
  step: { paddingBottom: space.xl },
  name: { flexShrink: 1 },
}));
