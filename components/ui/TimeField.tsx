import type { ReactElement } from 'react';
import { PickerField } from './PickerField';
import type { PickerFieldProps } from './pickerValue';

/** Its value is `HH:mm`, or '' for none. */
export function TimeField(props: Omit<PickerFieldProps, 'mode' | 'min' | 'max'>): ReactElement {
  return <PickerField mode="time" {...props} />;
}
