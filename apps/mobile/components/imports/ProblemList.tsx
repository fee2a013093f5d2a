import { groupBy, type ImportProblem } from '@ffm/models';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/data/Section';
import { AppText } from '@/components/ui/AppText';
import { Pile, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { toneIcons } from '@/components/ui/Notice';
import { Tappable } from '@/components/ui/Tappable';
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

interface CauseProps extends Pick<Props, 'kind' | 'onlyFile'> {
  alike: [ImportProblem, ...ImportProblem[]];
}

function Cause({ kind, alike, onlyFile }: CauseProps): ReactElement {
  const { t } = useTranslation();
  const [namesAll, setNamesAll] = useState(false);
  const [first] = alike;
  const tone = kind === 'errors' ? 'danger' : 'warning';
  const lines = [...new Set(alike.flatMap(({ line }) => line ?? []))];
  const named = namesAll ? lines : lines.slice(0, NAMED_LINES);
  const more = lines.length - named.length;
  // Inside a ZIP, a file goes by its path there.
  const file = onlyFile && first.file.startsWith(onlyFile) ? first.file.slice(onlyFile.length + 1) : first.file;
  const place = [
    file,
    lines.length > 0 && t('imports.problems.lines', { named: named.join(', '), count: lines.length }),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Row testID={`import-${kind}`} align="flex-start">
      <Icon name={toneIcons[tone]} color={tone} />
      <Pile gap="none" grow>
        {place !== '' && (
          <AppText variant="small" strong selectable>
            {more > 0 ? `${place}…` : place}
          </AppText>
        )}
        <AppText variant="small" selectable>
          {describeProblem(first)}
        </AppText>
        {more > 0 && (
          <Tappable onPress={() => setNamesAll(true)}>
            <AppText variant="small" color="primary" strong>
              {t('imports.problems.allLines', { count: lines.length })}
            </AppText>
          </Tappable>
        )}
      </Pile>
    </Row>
  );
}

/** Problems with one cause in one file are told once, with their lines. */
export function ProblemList({ kind, problems, count = problems.length, onlyFile }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (problems.length === 0) return null;
  const causes = [...groupBy(problems, ({ file, code, values }) => JSON.stringify([file, code, values])).values()];
  return (
    <Section title={t(`imports.problems.${kind}`, { count, number: format.number(count) })}>
      <ShortList items={causes} renderItem={(alike) => <Cause kind={kind} alike={alike} onlyFile={onlyFile} />} />
      {count > problems.length && (
        <AppText variant="caption" color="soft">
          {t('imports.problems.onlyFirst', { number: format.number(problems.length) })}
        </AppText>
      )}
    </Section>
  );
}
