import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '@/components/buttons/AppButton';
import { SearchBox } from '@/components/form/SearchBox';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { RowLabel } from '@/components/ui/RowLabel';
import type { Choice } from '@/components/ui/SegmentedControl';
import { Tappable } from '@/components/ui/Tappable';
import { space } from '@/styles/theme';
import { LONGEST_UNSEARCHED_LIST, matchesSearch } from '@/utils/search';
import { Sheet } from './Sheet';

function matching<Value extends string>(options: Choice<Value>[], search: string): Choice<Value>[] {
  return options.filter(({ label, detail }) => matchesSearch(search, label, detail));
}

interface SheetProps<Value extends string> {
  title: string;
  options: Choice<Value>[];
  onClose: () => void;
}

/** Picks one of a list, which can be searched when it is long. */
export function ChoiceSheet<Value extends string>({
  title,
  options,
  value,
  onChange,
  onClose,
}: SheetProps<Value> & { value: Value | null | undefined; onChange: (value: Value) => void }): ReactElement {
  const [search, setSearch] = useState('');
  const long = options.length > LONGEST_UNSEARCHED_LIST;
  const choose = (chosen: Value): void => {
    onClose();
    onChange(chosen);
  };
  return (
    <Sheet title={title} onClose={onClose} tall={long}>
      {long && <SearchBox value={search} onChangeText={setSearch} />}
      <ChoiceList long={long} role="radio" options={matching(options, search)} chosen={[value]} onPress={choose} />
    </Sheet>
  );
}

/** Picks several of a list. With `allLabel`, choosing none stands for all. */
export function MultiChoiceSheet<Value extends string>({
  title,
  options,
  values,
  allLabel,
  onChange,
  onClose,
}: SheetProps<Value> & { values: Value[]; allLabel?: string; onChange: (values: Value[]) => void }): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [draft, setDraft] = useState(values);
  const long = options.length > LONGEST_UNSEARCHED_LIST;
  // What was chosen comes first, and stays put while the user ticks.
  const found = matching(options, search).sort(
    (a, b) => Number(values.includes(b.value)) - Number(values.includes(a.value)),
  );
  const toggle = (value: Value): void =>
    setDraft(draft.includes(value) ? draft.filter((other) => other !== value) : [...draft, value]);
  const apply = (): void => {
    onClose();
    onChange(draft);
  };
  return (
    <Sheet title={title} onClose={onClose} tall={long}>
      {long && <SearchBox value={search} onChangeText={setSearch} />}
      {allLabel && !search ? (
        <ChoiceRow role="checkbox" label={allLabel} checked={draft.length === 0} onPress={() => setDraft([])} />
      ) : null}
      {search !== '' && found.length > 1 && (
        <AppButton
          variant="plain"
          label={t('common.selectFound', { count: found.length })}
          onPress={() => setDraft([...new Set([...draft, ...found.map(({ value }) => value)])])}
        />
      )}
      <ChoiceList long={long} role="checkbox" options={found} chosen={draft} onPress={toggle} />
      <AppButton
        label={draft.length > 0 ? t('common.applyCount', { count: draft.length }) : t('common.apply')}
        onPress={apply}
      />
    </Sheet>
  );
}

interface ListProps<Value extends string> {
  long: boolean;
  role: RowProps['role'];
  options: Choice<Value>[];
  chosen: unknown[];
  onPress: (value: Value) => void;
}

function ChoiceList<Value extends string>({ long, role, options, chosen, onPress }: ListProps<Value>): ReactElement {
  const { t } = useTranslation();
  const rowOf = ({ value, label, detail }: Choice<Value>): ReactElement => (
    <ChoiceRow
      key={long ? undefined : value}
      {...{ role, label, detail }}
      checked={chosen.includes(value)}
      onPress={() => onPress(value)}
    />
  );
  const nothing = (
    <AppText color="soft" align="center">
      {t('common.nothingFound')}
    </AppText>
  );
  if (!long) return options.length > 0 ? <View>{options.map(rowOf)}</View> : nothing;
  return (
    <FlashList
      data={options}
      keyExtractor={({ value }) => value}
      renderItem={({ item }) => rowOf(item)}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={nothing}
    />
  );
}

const marks = {
  radio: ['radio-button-off', 'radio-button-on'],
  checkbox: ['square-outline', 'checkbox'],
} as const;

interface RowProps extends Omit<Choice, 'value'> {
  role: keyof typeof marks;
  checked: boolean;
  onPress: () => void;
}

function ChoiceRow({ role, label, detail, checked, onPress }: RowProps): ReactElement {
  return (
    <Tappable role={role} aria-checked={checked} onPress={onPress} style={styles.row}>
      <Row gap="md">
        <Icon name={marks[role][checked ? 1 : 0]} size={24} color={checked ? 'primary' : 'soft'} />
        <RowLabel label={label} detail={detail} />
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm },
});
