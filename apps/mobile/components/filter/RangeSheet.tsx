import { addDays, filterSchema, monthOf, type DateRange, type LocalDate } from '@ffm/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/buttons/AppButton';
import { Sheet } from '@/components/dialogs/Sheet';
import { DateField } from '@/components/form/Fields';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Flex';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import { useToday } from '@/hooks/core/useToday';

const shortcuts = {
  lastMonth: (today) => monthOf(today, -1),
  thirtyDays: (today) => ({ from: addDays(today, -29), to: today }),
  thisYear: (today) => ({ from: `${today.slice(0, 4)}-01-01`, to: today }),
  twelveMonths: (today) => ({ from: monthOf(today, -11).from, to: today }),
} satisfies Record<string, (today: LocalDate) => DateRange>;

interface Props {
  range: DateRange;
  onChange: (range: DateRange) => void;
  onClose: () => void;
  title?: string;
}

export function RangeSheet({ range, onChange, onClose, title }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const form = useSchemaForm(filterSchema, range);
  const apply = ({ from, to }: DateRange): void => {
    onClose();
    onChange({ from, to });
  };
  return (
    <Sheet title={title ?? t('filter.customRange')} onClose={onClose}>
      <Row role="radiogroup" aria-label={t('filter.period')} gap="xs" wrap>
        {(Object.keys(shortcuts) as (keyof typeof shortcuts)[]).map((name) => {
          const shortcut = shortcuts[name](today);
          const selected = shortcut.from === range.from && shortcut.to === range.to;
          return (
            <Chip
              key={name}
              label={t(`filter.shortcuts.${name}`)}
              selected={selected}
              onPress={() => apply(shortcut)}
              grow
            />
          );
        })}
      </Row>
      <DateField control={form.control} name="from" label={t('filter.from')} />
      <DateField control={form.control} name="to" label={t('filter.to')} />
      <AppButton label={t('common.apply')} onPress={form.handleSubmit(apply)} />
    </Sheet>
  );
}
