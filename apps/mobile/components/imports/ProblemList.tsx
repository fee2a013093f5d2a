import { groupBy, type ImportProblem } from '@ffm/models';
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
  /** The name of an upload of one file, which need not be repeated. */
  onlyFile: string | undefined;
}

const NAMED_LINES = 12;

/** Problems with one cause in one file are told once, with their lines. */
export function ProblemList({ kind, problems, count = problems.length, onlyFile }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (problems.length === 0) return null;
  const tone = kind === 'errors' ? 'danger' : 'warning';
  const alike = groupBy(problems, ({ file, code, values }) => JSON.stringify([file, code, values]));

  function describeLines(lines: number[]): string {
    const named = lines.slice(0, NAMED_LINES).join(', ');
    return lines.length > NAMED_LINES
      ? t('imports.problems.manyLines', { named, more: format.number(lines.length - NAMED_LINES) })
      : t('imports.problems.lines', { named, count: lines.length });
  }

  function renderProblem(group: [ImportProblem, ...ImportProblem[]]): ReactElement {
    const [first] = group;
    const lines = [...new Set(group.flatMap(({ line }) => line ?? []))];
    // Inside a ZIP, a file goes by its path there.
    const file = onlyFile && first.file.startsWith(onlyFile) ? first.file.slice(onlyFile.length + 1) : first.file;
    const place = [file, lines.length > 0 && describeLines(lines)].filter(Boolean).join(' · ');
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
            {describeProblem(first)}
          </AppText>
        </Pile>
      </Row>
    );
  }

  return (
    <Section title={t(`imports.problems.${kind}`, { count, number: format.number(count) })}>
      <ShortList items={[...alike.values()]} renderItem={renderProblem} />
      {count > problems.length && (
        <AppText variant="caption" color="soft">
          {t('imports.problems.onlyFirst', { number: format.number(problems.length) })}
        </AppText>
      )}
    </Section>
  );
}
