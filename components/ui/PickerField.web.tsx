import type { CSSProperties, ReactElement } from 'react';
import { colors } from '@/constants/colors';
import { space } from '@/constants/space';
import { fonts, typeScale } from '@/constants/type';
import { FieldFrame } from './FieldFrame';
import type { PickerFieldProps } from './pickerValue';

// Without a last day the browser takes years of six digits.
const LAST_DAY = '9999-12-31';

export function PickerField({
  mode,
  value,
  onChange,
  min,
  max,
  optional,
  ...frame
}: PickerFieldProps): ReactElement {
  return (
    <FieldFrame {...frame}>
      {(link) => (
        <input
          {...link}
          type={mode}
          value={value}
          min={min}
          max={mode === 'date' ? max || LAST_DAY : undefined}
          aria-required={!optional}
          onChange={(event) => onChange(event.target.value)}
          style={inputStyle}
        />
      )}
    </FieldFrame>
  );
}

const inputStyle: CSSProperties = {
  flex: 1,
  width: '100%',
  minWidth: 0,
  boxSizing: 'border-box',
  padding: space.md,
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: fonts.regular,
  fontSize: typeScale.body.fontSize,
  color: colors.ink,
};
