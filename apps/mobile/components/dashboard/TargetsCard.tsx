import { dayCount, monthOf, type Dashboard, type TargetProgress } from '@ffm/models';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { TitledCard } from '@/components/ui/Card';
import { Pile, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Tappable } from '@/components/ui/Tappable';
import { useFormat } from '@/hooks/core/useFormat';
import { usePalette } from '@/styles/theme';
import { groupTargets, type TargetGroup } from '@/utils/dashboard';

interface Props extends Pick<Dashboard, 'targets'> {
  /** With one company on show, its name goes without saying. */
  unnamed?: boolean;
}

export function TargetsCard({ targets, unnamed }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TitledCard
      testID="targets"
      icon="flag-outline"
      title={t('dashboard.targets.title')}
      onOpen={() => router.push('/targets')}
    >
      {targets.length === 0 && (
        <AppText variant="small" color="soft">
          {t('dashboard.targets.none')}
        </AppText>
      )}
      {groupTargets(targets).map((group) => (
        <SpanTargets key={group.span} group={group} unnamed={unnamed} />
      ))}
    </TitledCard>
  );
}

/** The targets of one span added up, opening to each unit's. */
function SpanTargets({ group, unnamed }: { group: TargetGroup; unnamed?: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const { span, targets, reached } = group;
  const title = t(`dashboard.targets.${span}`, {
    day: format.day(group.to),
    passed: dayCount(group),
    days: dayCount(monthOf(group.to)),
  });
  if (targets.length === 1)
    return <Progress {...group} name={unnamed ? title : `${title} · ${targets[0]?.name}`} strong />;
  return (
    <Pile gap="none">
      <Progress {...group} name={title} strong />
      <Tappable aria-expanded={open} onPress={() => setOpen(!open)}>
        <Row gap="xs">
          <AppText variant="small" color="primary" strong>
            {t('dashboard.targets.reached', { reached, all: targets.length })}
          </AppText>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} />
        </Row>
      </Tappable>
      {open && (
        <Pile>
          {targets.map((target) => (
            <Progress key={target.companyId} {...target} />
          ))}
        </Pile>
      )}
    </Pile>
  );
}

type ProgressProps = Pick<TargetProgress, 'name' | 'total' | 'amount' | 'progress'> & { strong?: boolean };

function Progress({ name, total, amount, progress, strong }: ProgressProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { tones } = usePalette();
  const done = progress >= 1;
  return (
    <Pile gap="xs" accessible>
      <Row>
        <AppText variant="small" strong={strong} grow>
          {name}
        </AppText>
        <AppText variant="small" color={done ? 'success' : 'text'} strong figures>
          {/* A target that is just short never reads 100%. */}
          {format.percent(done ? progress : Math.min(progress, 0.99), 0)}
        </AppText>
      </Row>
      <ProgressBar fraction={progress} color={done ? tones.success.text : undefined} />
      <AppText variant="caption" color="soft">
        {t('dashboard.targets.progress', { total: format.money(total), amount: format.money(amount) })}
      </AppText>
    </Pile>
  );
}
