import type { ReactElement } from 'react';
import type { BirthDateBoxes } from '@/domain/rules/birthDateBoxes';
import type { Form } from '@/hooks/useForm';
import { BirthDateField } from './BirthDateField';
import { Field } from './ui/Field';

interface Props {
  form: Form<{ name: string; dob: BirthDateBoxes }>;
  of?: 'Player' | 'Child';
}

export function PlayerFields({ form, of = 'Player' }: Props): ReactElement {
  return (
    <>
      <Field
        label={`${of}’s name`}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        {...form.field('name')}
      />
      <BirthDateField
        label={`${of}’s date of birth`}
        value={form.values.dob}
        onChange={(dob) => form.set('dob', dob)}
        error={form.errors.dob}
        onSubmit={form.submit}
      />
    </>
  );
}
