import { groupBy, type TableChoice, type TableField, type TableReading } from '@ffm/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/buttons/AppButton';
import { Section } from '@/components/data/Section';
import { ValueRow } from '@/components/data/ValueRow';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { useCompanyChoices } from '@/hooks/core/useCompanies';
import { useFormat } from '@/hooks/core/useFormat';
import { formatNames, formatOptions } from './formatOptions';
import { ShortList } from './ShortList';

/** One question at a time, since its answer may settle the next. */
export function OpenQuestions({
  tables,
  onChoose,
}: {
  tables: TableReading[];
  onChoose: (choice: TableChoice) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const table = tables.find(({ questions }) => questions.length > 0);
  const question = table?.questions[0];
  if (!table || !question) return null;
  const answers = formatOptions[question].filter((option) => option !== 'year_first');
  return (
    <Notice tone="warning" icon="help-circle-outline" text={t(`imports.questions.${question}`, { file: table.file })}>
      {answers.map((option) => (
        <AppButton
          key={option}
          variant="outline"
          label={t(`imports.formats.${option}`)}
          onPress={() => onChoose({ signature: table.signature, [question]: option })}
          writes
        />
      ))}
    </Notice>
  );
}

interface Props {
  tables: TableReading[];
  companyId: string | undefined;
  onAdjust: (table: TableReading) => void;
}

/** How the files were read. Files that were read alike are shown once. */
export function Understanding({ tables, ...rest }: Props): ReactElement {
  const alike = groupBy(tables, (table) => [table.signature, ...formatNames.map((name) => table[name])].join());
  return (
    <ShortList
      items={[...alike.values()]}
      renderItem={(group) => <TableFacts tables={group} namesFiles={alike.size > 1} {...rest} />}
    />
  );
}

function TableFacts({ tables, namesFiles, companyId, onAdjust }: Props & { namesFiles: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { nameOf } = useCompanyChoices();
  const [table] = tables;
  if (!table) return null;
  const columns = (Object.entries(table.columns) as [TableField, number][]).sort(([, a], [, b]) => a - b);
  const unused = table.headers.filter(
    (header, index) => header !== '' && !columns.some(([, column]) => column === index),
  );
  const notes = [
    namesFiles && tables.map(({ file }) => file).join(', '),
    table.remembered && t('imports.understood.remembered'),
    unused.length > 0 && t('imports.understood.unused', { headers: unused.join(', ') }),
  ].filter(Boolean);

  return (
    <Section title={t('imports.understood.title')}>
      {companyId !== undefined && <ValueRow label={t('common.company')} value={nameOf(companyId) ?? ''} />}
      {formatNames.map((name) => {
        const option = table[name];
        return (
          option && <ValueRow key={name} label={t(`imports.formats.${name}`)} value={t(`imports.formats.${option}`)} />
        );
      })}
      {columns.map(([field, column]) => (
        <ValueRow
          key={field}
          label={t(`imports.fields.${field}`)}
          value={t('imports.understood.column', { name: table.headers[column] || column + 1 })}
        />
      ))}
      {tables.length === 1 && table.statedTotal !== null && (
        <ValueRow label={t('imports.understood.statedTotal')} value={format.money(table.statedTotal)} />
      )}
      {notes.map((note, index) => (
        <AppText key={index} variant="small" color="soft">
          {note}
        </AppText>
      ))}
      <AppButton
        variant="outline"
        icon="options-outline"
        label={t('imports.understood.adjust')}
        onPress={() => onAdjust(table)}
        writes
      />
    </Section>
  );
}
