import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from './Chip';
import { FieldError } from './FieldError';
import { Row } from './Row';
import { Text } from './Text';

interface Props<Value> {
  /** Names the group to screen readers. `showLabel` also draws it, as a form needs. */
  label: string;
  showLabel?: boolean;
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  error?: string | null;
  disabled?: boolean;
}

/** One choice among a few. For several at once, put `Chip`s in a `Row`. */
export function ChipRow<Value extends string | number | boolean | null>({
  label,
  showLabel,
  options,
  value,
  onChange,
  error,
  disabled,
}: Props<Value>): ReactElement {
  return (
    <View>
      {showLabel && <Text variant="label">{label}</Text>}
      <Row role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            selected={option.value === value}
            disabled={disabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
      <FieldError message={error} />
    </View>
  );
}
