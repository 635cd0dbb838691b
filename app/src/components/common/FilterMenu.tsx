import {useState, type ReactElement} from 'react';
import {FilterChip} from '../ui/FilterChips';
import {PickerSheet, type PickerOption} from './PickerField';

interface Props<T> {
  title: string;
  options: readonly PickerOption<T>[];
  value: T;
  /** What the chip says, where the chosen option's label does not say it. */
  text?: string;
  narrowed: boolean;
  onChange: (value: T) => void;
}

/** A chip that opens its choices in a sheet. It is named "title: choice". */
export function FilterMenu<T>({
  title,
  text,
  narrowed,
  ...picking
}: Props<T>): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen =
    text ??
    picking.options.find(option => option.value === picking.value)?.label ??
    title;
  return (
    <>
      <FilterChip
        menu={title}
        label={chosen}
        selected={narrowed}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerSheet
          title={title}
          onClose={() => setOpen(false)}
          {...picking}
        />
      )}
    </>
  );
}
