import type { ComponentProps, ReactElement } from 'react';
import { LIMITS } from '@/domain/limits';
import { codePointCount, countOf } from '@/domain/rules/text';
import { Field } from './ui/Field';

const COUNT_FROM = LIMITS.message / 2;

/** Long text. It has no `maxLength`, which would cut a paste without a word. */
export function MessageField(props: ComponentProps<typeof Field> & { value: string }): ReactElement {
  const length = codePointCount(props.value);
  const count = `${length.toLocaleString('en-US')} of ${countOf(LIMITS.message, 'character')}`;
  return <Field multiline {...props} hint={length >= COUNT_FROM ? count : props.hint} />;
}
