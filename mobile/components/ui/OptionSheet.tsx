import type { ReactElement } from 'react';
import { useCurrentSheet } from '../../lib/overlays/sheetContext';
import { RowGroup } from './Card';
import { CheckMark } from './CheckMark';
import type { OptionGroupProps } from './Chip';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** A single choice among a few dozen options at most. `label` is its title. */
export function OptionSheet<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactElement {
  const { closeSheet } = useCurrentSheet();

  function selectOption(selectedValue: Value): void {
    closeSheet();
    onChange(selectedValue);
  }

  return (
    <Sheet title={label}>
      <RowGroup>
        {options.map((option) => (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            trailing={<CheckMark isChecked={option.value === value} />}
            onPress={() => selectOption(option.value)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
