import { useState, type ReactElement } from 'react';
import { ChoiceSheet } from '@/components/dialogs/ChoiceSheet';
import type { Choice } from '@/components/ui/SegmentedControl';
import type { FieldTexts } from './FieldFrame';
import { OpenerBox } from './OpenerBox';

export interface SelectBoxProps<Value extends string> extends FieldTexts {
  options: Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function SelectBox<Value extends string>({
  options,
  value,
  onChange,
  ...box
}: SelectBoxProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <OpenerBox
        {...box}
        text={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          title={box.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
