import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { space } from '@/constants/space';
import { Button } from './Button';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { PICKER_MODES, type PickerFieldProps } from './pickerValue';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Opens Android's own dialog, or the iOS wheels in a sheet. */
export function PickerField({
  mode,
  value,
  onChange,
  min,
  max,
  optional,
  ...frame
}: PickerFieldProps): ReactElement {
  const { prompt, icon, toDate, fromDate, inWords } = PICKER_MODES[mode];
  const [draft, setDraft] = useState<Date | null>(null);
  const shown = value ? inWords(value) : prompt;
  const range = { minimumDate: min ? toDate(min) : undefined, maximumDate: max ? toDate(max) : undefined };

  const close = (): void => setDraft(null);
  const choose = (date: Date): void => {
    close();
    onChange(fromDate(date));
  };
  const open = (): void => {
    Keyboard.dismiss();
    let start = fromDate(toDate(value));
    if (min && start < min) start = min;
    if (max && start > max) start = max;
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode,
        value: toDate(start),
        ...range,
        onValueChange: (_event, date) => choose(date),
      });
    } else {
      setDraft(toDate(start));
    }
  };

  return (
    <FieldFrame {...frame}>
      {() => (
        <>
          <Tappable aria-label={frame.label} aria-valuetext={shown} onPress={open} style={styles.opener}>
            <Text tone={value ? 'ink' : 'quiet'} style={styles.value}>
              {shown}
            </Text>
            <Icon name={icon} size="md" />
          </Tappable>
          {optional && value !== '' && (
            <IconButton icon="close" label={`Clear ${frame.label}`} onPress={() => onChange('')} />
          )}
          {draft && (
            <Sheet visible title={frame.label} onClose={close}>
              <DateTimePicker
                mode={mode}
                value={draft}
                {...range}
                display="spinner"
                themeVariant="light"
                onValueChange={(_event, date) => setDraft(date)}
                style={styles.wheels}
              />
              <Button label="Done" variant="black" onPress={() => choose(draft)} />
            </Sheet>
          )}
        </>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  opener: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.md },
  value: { flex: 1 },
  wheels: { alignSelf: 'center' },
});
