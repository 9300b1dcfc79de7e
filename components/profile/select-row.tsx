import { useState, type ReactElement } from 'react';

import { ActionSheet } from '@/components/ui/action-sheet';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';

interface SelectRowProps<Value> extends Pick<ListRowProps, 'title' | 'icon' | 'tone'> {
  hint?: string;
  options: { value: Value; label: string; subtitle?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A list row that shows a setting and opens a sheet of its options. */
export function SelectRow<Value>({
  hint,
  options,
  value,
  onChange,
  ...rowProps
}: SelectRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        {...rowProps}
        value={options.find((option) => option.value === value)?.label}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={rowProps.title}
        subtitle={hint}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={options.map((option) => ({
          label: option.label,
          subtitle: option.subtitle,
          isChecked: option.value === value,
          onPress: () => onChange(option.value),
        }))}
      />
    </>
  );
}
