import type { ImportProblem } from '@ffm/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/data/Section';
import { AppText } from '@/components/ui/AppText';
import { Pile, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { toneIcons } from '@/components/ui/Notice';
import { useFormat } from '@/hooks/core/useFormat';
import { describeCode } from '@/utils/errors';
import { ShortList } from './ShortList';

export function describeProblem({ code, values, message }: ImportProblem): string {
  return describeCode(code, values, message);
}

interface Props {
  kind: 'errors' | 'warnings';
  problems: ImportProblem[];
  /** How many there are, where the server listed only the first. */
  count?: number;
  namesFiles: boolean;
}

export function ProblemList({ kind, problems, count = problems.length, namesFiles }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (problems.length === 0) return null;
  const tone = kind === 'errors' ? 'danger' : 'warning';

  function renderProblem(problem: ImportProblem): ReactElement {
    const { file, line } = problem;
    const place = [namesFiles && file, line !== null && t('imports.problems.line', { line })]
      .filter(Boolean)
      .join(' · ');
    return (
      <Row testID={`import-${kind}`} align="flex-start">
        <Icon name={toneIcons[tone]} color={tone} />
        <Pile gap="none" grow>
          {place !== '' && (
            <AppText variant="small" strong>
              {place}
            </AppText>
          )}
          <AppText variant="small" selectable>
            {describeProblem(problem)}
          </AppText>
        </Pile>
      </Row>
    );
  }

  return (
    <Section title={t(`imports.problems.${kind}`, { count, number: format.number(count) })}>
      <ShortList items={problems} renderItem={renderProblem} />
      {count > problems.length && (
        <AppText variant="caption" color="soft">
          {t('imports.problems.onlyFirst', { number: format.number(problems.length) })}
        </AppText>
      )}
    </Section>
  );
}
