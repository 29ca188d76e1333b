import { useState } from 'react';

import { Chip } from '@components/atoms/Chip';

import { OptionSheet } from './OptionSheet';

/** A chip that opens a choice. A null `value` means no filter, which the sheet calls `anyLabel`. */
export function FilterChip({ label, anyLabel, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        role="button"
        label={selectedOption?.label ?? label}
        isSelected={selectedOption !== undefined}
        trailingIcon="menu-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={[{ value: null, label: anyLabel }, ...options]}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
