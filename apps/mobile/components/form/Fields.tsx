import { useState, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type UseControllerReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MultiChoiceSheet } from '@/components/dialogs/ChoiceSheet';
import { useCompanyChoices } from '@/hooks/core/useCompanies';
import { useFormat } from '@/hooks/core/useFormat';
import { describeCode } from '@/utils/errors';
import { readTypedMoney } from '@/utils/typedMoney';
import { DateBox } from './DateBox';
import type { FieldTexts } from './FieldFrame';
import { OpenerBox } from './OpenerBox';
import { SelectBox, type SelectBoxProps } from './SelectBox';
import { TextBox, type TextBoxProps } from './TextBox';

interface Bound<Values extends FieldValues, Output> extends Omit<FieldTexts, 'error'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type BoundField<Value> = Omit<UseControllerReturn['field'], 'value'> & { value?: Value; error?: string };

function useBoundField<Values extends FieldValues, Output, Value = string>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
): BoundField<Value> {
  const { field, fieldState } = useController({ control, name });
  // Untouched and empty is "required", whichever rule the schema happened to name.
  const code = field.value === undefined || field.value === '' ? 'required' : fieldState.error?.message;
  return { ...field, value: field.value as Value, error: fieldState.error && describeCode(code ?? 'invalid_value') };
}

type TextFieldProps<Values extends FieldValues, Output> = Bound<Values, Output> &
  Omit<TextBoxProps, 'value' | 'onChangeText' | 'error'> & {
    /** Rewrites the text as it is typed, such as into a CNPJ's mask. */
    mask?: (text: string) => string;
  };

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  mask,
  ...box
}: TextFieldProps<Values, Output>): ReactElement {
  const { value, onChange, onBlur, ref, error } = useBoundField(control, name);
  return (
    <TextBox
      {...box}
      {...{ ref, onBlur, error }}
      value={value ?? ''}
      onChangeText={(text) => onChange(mask ? mask(text) : text)}
    />
  );
}

/** The user types "1.234,5"; the form holds "1234.50", or "" while the field is empty. */
export function MoneyField<Values extends FieldValues, Output>({
  control,
  name,
  ...texts
}: Bound<Values, Output>): ReactElement {
  const { value, onChange, onBlur, ref, error } = useBoundField(control, name);
  const format = useFormat();
  const [typed, setTyped] = useState<string | null>(null);
  const held = value ?? '';
  const settled = /^-?\d+\.\d\d$/.test(held) ? format.decimal(held) : held;
  return (
    <TextBox
      {...texts}
      {...{ ref, error }}
      prefix="R$"
      inputMode="decimal"
      placeholder={format.decimal('0.00')}
      value={typed ?? settled}
      onChangeText={(text) => {
        setTyped(text);
        onChange(readTypedMoney(text, format.decimalMark) ?? text.trim());
      }}
      onBlur={() => {
        setTyped(null);
        onBlur();
      }}
    />
  );
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...texts
}: Bound<Values, Output>): ReactElement {
  const { value, onChange, error } = useBoundField(control, name);
  return <DateBox {...texts} value={value ?? ''} onChange={onChange} error={error} />;
}

type SelectFieldProps<Values extends FieldValues, Output> = Bound<Values, Output> &
  Pick<SelectBoxProps<string>, 'options' | 'disabled'> & {
    /** For a choice that suggests another field's value. */
    onChosen?: (value: string) => void;
  };

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  onChosen,
  ...box
}: SelectFieldProps<Values, Output>): ReactElement {
  const { value, onChange, error } = useBoundField(control, name);
  const choose = (chosen: string): void => {
    onChange(chosen);
    onChosen?.(chosen);
  };
  return <SelectBox {...box} value={value} onChange={choose} error={error} />;
}

/** One company that can take new data. */
export function CompanyField<Values extends FieldValues, Output>(props: Bound<Values, Output>): ReactElement {
  const { value } = useBoundField(props.control, props.name);
  const options = useCompanyChoices().choices.filter((choice) => choice.active || choice.value === value);
  return <SelectField {...props} options={options} />;
}

/** Several companies. With `noneMeansAll`, an empty list reads "All companies". */
export function CompaniesField<Values extends FieldValues, Output>({
  control,
  name,
  noneMeansAll,
  ...texts
}: Bound<Values, Output> & { noneMeansAll?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { value, onChange, error } = useBoundField<Values, Output, string[]>(control, name);
  const { choices, summarize } = useCompanyChoices();
  const [open, setOpen] = useState(false);
  const ids = value ?? [];
  return (
    <>
      <OpenerBox
        {...texts}
        error={error}
        text={ids.length > 0 || noneMeansAll ? summarize(ids) : undefined}
        onPress={() => setOpen(true)}
      />
      {open && (
        <MultiChoiceSheet
          title={texts.label}
          options={choices}
          values={ids}
          allLabel={noneMeansAll ? t('filter.allCompanies') : undefined}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
