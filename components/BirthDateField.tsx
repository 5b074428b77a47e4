import { type ReactElement, useRef } from 'react';
import { Platform, StyleSheet, type TextInput, useWindowDimensions, View } from 'react-native';
import { sizes, space } from '@/constants/space';
import {
  type BirthDateBox,
  type BirthDateBoxes,
  birthDateReadBack,
  isBoxFull,
  readBirthDate,
  typeIntoBox,
} from '@/domain/rules/birthDateBoxes';
import { useToday } from '@/hooks/useToday';
import { Field } from './ui/Field';
import { FieldError } from './ui/FieldError';
import { Stack } from './ui/Stack';
import { Status } from './ui/Status';
import { Text } from './ui/Text';
import { useAnnouncement } from './ui/useAnnouncement';

const BOXES = [
  { box: 'month', label: 'Month', placeholder: 'MM', next: 'day' },
  { box: 'day', label: 'Day', placeholder: 'DD', next: 'year' },
  { box: 'year', label: 'Year', placeholder: 'YYYY', next: null },
] as const;
// Browsers and phones name the same hint differently.
const AUTOFILL = Platform.OS === 'web' ? 'bday' : 'birthdate';
const ONE_ROW_FROM = 220;
// Below this, a third of the row cannot hold the word Month at large text.
const EQUAL_BOXES_FROM = 375;

interface Props {
  /** Start from `boxesFromDay(dob)`, and read the answer with `readBirthDate(value, today)`. */
  value: BirthDateBoxes;
  onChange: (boxes: BirthDateBoxes) => void;
  /** Leave it out where the page's title already asks the question. */
  label?: string;
  error?: string | null;
  /** The member's own date, which the phone may fill in. */
  own?: boolean;
  autoFocus?: boolean;
  onSubmit?: () => void;
}

export function BirthDateField({
  value,
  onChange,
  label,
  error,
  own,
  autoFocus,
  onSubmit,
}: Props): ReactElement {
  const today = useToday();
  const inputs = useRef<Partial<Record<BirthDateBox, TextInput | null>>>({});
  const { width, fontScale } = useWindowDimensions();
  const stacked = width / fontScale < ONE_ROW_FROM;
  const reading = readBirthDate(value, today);
  const readBack = 'dob' in reading && !error ? birthDateReadBack(reading.dob, today) : null;
  useAnnouncement(readBack);

  const type = (box: BirthDateBox, text: string, next: BirthDateBox | null): void => {
    const typed = typeIntoBox(value, box, text);
    onChange(typed);
    if (next && typed[next] === '' && isBoxFull(box, typed[box])) inputs.current[next]?.focus();
  };

  return (
    <Stack role="group" aria-label={label ?? 'Date of birth'}>
      {label ? <Text variant="label">{label}</Text> : null}
      <View style={stacked ? styles.stacked : styles.row}>
        {BOXES.map(({ box, next, ...words }) => [
          <View
            key={box}
            style={!stacked && (box === 'month' && width < EQUAL_BOXES_FROM ? styles.wideBox : styles.box)}
          >
            <Field
              {...words}
              ref={(input) => void (inputs.current[box] = input)}
              centered
              value={value[box]}
              onChangeText={(text) => type(box, text, next)}
              invalid={Boolean(error) && ('dob' in reading || reading.box === box)}
              accessibilityHint={error ?? undefined}
              autoFocus={autoFocus && box === 'month'}
              autoComplete={own ? (`${AUTOFILL}-${box}` as 'birthdate-day') : 'off'}
              autoCorrect={false}
              inputMode="numeric"
              enterKeyHint={next ? 'next' : 'done'}
              submitBehavior="submit"
              blurOnSubmit={false}
              onSubmitEditing={() =>
                next && !('dob' in reading) ? inputs.current[next]?.focus() : onSubmit?.()
              }
            />
          </View>,
          next && !stacked && (
            <View key={`${box}/`} aria-hidden style={styles.slash}>
              <Text fixedSize variant="title" level={false} tone="bright">
                /
              </Text>
            </View>
          ),
        ])}
      </View>
      <FieldError message={error} />
      {readBack && (
        <View role="status">
          <Status kind="good" label={readBack} />
        </View>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  stacked: { gap: space.sm },
  box: { flex: 1 },
  wideBox: { flex: 1.4 },
  slash: { height: sizes.field, justifyContent: 'center' },
});
