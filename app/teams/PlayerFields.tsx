import type { ReactElement } from 'react';
import { BirthDateField } from '@/components/BirthDateField';
import { Field } from '@/components/ui/Field';
import type { BirthDateBoxes } from '@/domain/rules/birthDateBoxes';
import type { Day } from '@/domain/rules/calendar';
import { isBlank } from '@/domain/rules/text';
import { useBirthDateReader } from '@/hooks/birthDate';
import type { Form } from '@/hooks/useForm';

/** A coach may not know the date yet, so three empty boxes are no date and no problem. */
export function useOptionalBirthDate(): (boxes: BirthDateBoxes) => { dob?: Day; problem?: string } {
  const read = useBirthDateReader();
  return (boxes) => (Object.values(boxes).every(isBlank) ? {} : read(boxes));
}

export function PlayerFields({ form }: { form: Form<{ name: string; dob: BirthDateBoxes }> }): ReactElement {
  return (
    <>
      <Field
        label="Player’s name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        {...form.field('name')}
      />
      <BirthDateField
        label="Date of birth"
        value={form.values.dob}
        onChange={(dob) => form.set('dob', dob)}
        error={form.errors.dob}
        onSubmit={form.submit}
      />
    </>
  );
}
