import type { ReactElement } from 'react';
import type { FieldMessages } from '@/domain/contract/failure';
import { type Span, spanOnDay } from '@/domain/rules/timeSpan';
import type { Form } from '@/hooks/useForm';
import { useToday } from '@/hooks/useToday';
import { DateField } from './ui/DateField';
import { TimeField } from './ui/TimeField';

/** What a form calls its start and its end. Its day is `date`. */
type Names<Name extends string> = readonly [start: Name, end: Name];
type Picked<Name extends string> = Record<Name | 'date', string>;

export function missingSpanParts<Name extends string>(
  values: Picked<Name>,
  [start, end]: Names<Name>,
): Partial<FieldMessages> {
  if (!values.date) return { date: 'Choose a date.' };
  return {
    [start]: values[start] ? undefined : 'Choose a start time.',
    [end]: values[end] ? undefined : 'Choose an end time.',
  };
}

export function pickedSpan<Name extends string>(values: Picked<Name>, [start, end]: Names<Name>): Span {
  return spanOnDay(values.date, values[start], values[end]);
}

interface Props<Name extends string> {
  form: Pick<Form<Picked<Name>>, 'values' | 'errors'> & { set: (name: Name | 'date', value: string) => void };
  names: Names<Name>;
}

/** A day from today on, with a start and an end on the facility's clock. */
export function SpanFields<Name extends string>({ form, names: [start, end] }: Props<Name>): ReactElement {
  const picker = (
    name: Name | 'date',
  ): { value: string; onChange: (value: string) => void; error?: string } => ({
    value: form.values[name],
    onChange: (value) => form.set(name, value),
    error: form.values.date || name === 'date' ? form.errors[name] : undefined,
  });
  return (
    <>
      <DateField label="Date" min={useToday()} {...picker('date')} />
      <TimeField label="Start time" hint="Times are Phoenix time." {...picker(start)} />
      <TimeField label="End time" {...picker(end)} />
    </>
  );
}
