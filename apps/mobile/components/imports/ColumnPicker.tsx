import {
  missingFields,
  tableFields,
  type ColumnMap,
  type TableChoice,
  type TableField,
  type TableKind,
  type TableLayout,
  type TableReading,
} from '@ffm/models';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/buttons/AppButton';
import { Section } from '@/components/data/Section';
import { SelectBox } from '@/components/form/SelectBox';
import { ActionFooter } from '@/components/layout/ActionFooter';
import { ScrollBody } from '@/components/layout/Screen';
import { Notice } from '@/components/ui/Notice';
import { FileCompanyBox } from './FileCompanyBox';
import { formatNames, formatOptions, type FormatName, type FormatOption } from './formatOptions';

const NONE = '';

interface Props {
  kind: TableKind;
  /** With its formats, where it has been read once. */
  table: TableLayout & Partial<TableReading>;
  companyId: string | undefined;
  onApply: (choice: TableChoice, companyId: string | undefined) => void;
  onCancel?: () => void;
}

export function ColumnPicker({ kind, table, onApply, onCancel, ...initial }: Props): ReactElement {
  const { t } = useTranslation();
  const [companyId, setCompanyId] = useState(initial.companyId);
  const [columns, setColumns] = useState(table.columns);
  const [formats, setFormats] = useState<Partial<Record<FormatName, FormatOption>>>({});
  const missing = missingFields(kind, columns, companyId !== undefined);
  const mainFields = missingFields(kind, {}, false);
  const columnOptions = table.headers.map((header, column) => ({
    value: String(column),
    label: header || t('imports.picker.unnamed', { number: column + 1 }),
    detail: table.examples[column],
  }));

  /** A column holds one field, so giving it to another frees the first. */
  function assign(field: TableField, value: string): void {
    const others: ColumnMap = Object.fromEntries(
      Object.entries(columns).filter(([name, column]) => name !== field && String(column) !== value),
    );
    setColumns(value === NONE ? others : { ...others, [field]: Number(value) });
  }

  function renderField(field: TableField): ReactElement {
    const example = table.examples[columns[field] ?? -1];
    const cause = field === 'cnpj' || field === 'amount' ? field : 'other';
    return (
      <SelectBox
        key={field}
        label={t(`imports.fields.${field}`)}
        hint={example ? t('imports.picker.example', { example }) : undefined}
        error={missing.includes(field) ? t(`imports.picker.needed.${cause}`) : undefined}
        options={[{ value: NONE, label: t('imports.picker.none') }, ...columnOptions]}
        value={String(columns[field] ?? NONE)}
        onChange={(value) => assign(field, value)}
      />
    );
  }

  function apply(): void {
    // Only what the user changed is a choice. The rest goes on being worked out for each file.
    const picked = { ...formats, ...(columns !== table.columns && { columns }) };
    onApply({ signature: table.signature, ...picked } as TableChoice, companyId);
  }

  return (
    <>
      <ScrollBody width="form">
        <Notice text={t(onCancel ? 'imports.picker.remembers' : 'imports.picker.intro')} />
        <Section title={t('imports.picker.main')}>
          <FileCompanyBox companyId={companyId} onChange={setCompanyId} />
          {mainFields.map(renderField)}
        </Section>
        {onCancel && (
          <Section title={t('imports.picker.formats')}>
            {formatNames
              .filter((name) => kind === 'sales' || name === 'numberFormat' || name === 'dateOrder')
              .map((name) => (
                <SelectBox<FormatOption>
                  key={name}
                  label={t(`imports.formats.${name}`)}
                  options={formatOptions[name].map((value) => ({ value, label: t(`imports.formats.${value}`) }))}
                  value={formats[name] ?? table[name]}
                  onChange={(option) => setFormats({ ...formats, [name]: option })}
                />
              ))}
          </Section>
        )}
        <Section title={t('imports.picker.optional')}>
          {tableFields[kind].filter((field) => !mainFields.includes(field)).map(renderField)}
        </Section>
      </ScrollBody>
      <ActionFooter>
        <AppButton label={t('imports.picker.apply')} onPress={apply} disabled={missing.length > 0} writes />
        {onCancel && <AppButton variant="plain" label={t('common.cancel')} onPress={onCancel} />}
      </ActionFooter>
    </>
  );
}
