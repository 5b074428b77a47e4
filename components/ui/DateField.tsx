import type { ReactElement } from 'react';
import { PickerField } from './PickerField';
import type { PickerFieldProps } from './pickerValue';

/** Its value is `YYYY-MM-DD`, or '' for none. */
export function DateField(props: Omit<PickerFieldProps, 'mode'>): ReactElement {
  return <PickerField mode="date" {...props} />;
}
