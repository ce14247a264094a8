import type { ReactElement } from 'react';

import { ChoiceRow } from './ChoiceRow';
import type { Option } from './SegmentedControl';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> {
  title: string;
  message?: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Also called before `onChange`. */
  onClose: () => void;
}

export function OptionSheet<Value extends string | number>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {options.map((option) => (
        <ChoiceRow
          key={option.value}
          role="radio"
          title={option.label}
          isChecked={option.value === value}
          onPress={() => {
            sheetProps.onClose();
            onChange(option.value);
          }}
        />
      ))}
    </Sheet>
  );
}
