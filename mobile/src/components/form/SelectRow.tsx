import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Sheet } from '../overlays/Sheet';
import { Group } from './Group';
import { Row, type RowProps } from './Row';

interface SelectRowProps<T> extends Pick<RowProps, 'label' | 'icon'> {
  value: T;
  options: readonly { value: T; label: string; detail?: string }[];
  onChange: (value: T) => void;
}

/** Shows the chosen option, and opens the others in a sheet. */
export function SelectRow<T>({ value, options, onChange, ...row }: SelectRowProps<T>): ReactElement {
  const [open, setOpen] = useState(false);
  const choose = (chosen: T): void => {
    setOpen(false);
    onChange(chosen);
  };
  return (
    <>
      <Row
        {...row}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      <Sheet title={row.label} visible={open} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={row.label}>
          <Group>
            {options.map((option) => (
              <Row
                key={option.label}
                role="radio"
                aria-checked={option.value === value}
                label={option.label}
                detail={option.detail}
                trailing={option.value === value ? <Icon name="checkmark" tone="accent" /> : null}
                onPress={() => choose(option.value)}
              />
            ))}
          </Group>
        </View>
      </Sheet>
    </>
  );
}
