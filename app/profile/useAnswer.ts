import type { Sent } from '@/domain/contract';
import type { User } from '@/domain/contract/accounts';
import type { Write } from '@/hooks/query';
import { useForm } from '@/hooks/useForm';
import { keepTyped, type TypedAnswers, useProfileDraft } from '@/stores/profileDraft';

/** What the wizard gives each of its pages. */
export interface StepProps {
  me: User;
  save: Write<'updateMe'>;
  /** `step` counts from 1. */
  place: { step: number; total: number };
  onSaved: (me: User) => void;
  onBack: () => void;
  onLeave: () => void;
}

export interface Answer<Value> {
  value: Value;
  change: (value: Value) => void;
  error: string | undefined;
  /** A failure that is not the answer's fault. */
  failure: string | null;
  submit: () => void;
}

/** One page's answer. It is kept on the phone from the first key until the server has it. */
export function useAnswer<Key extends keyof TypedAnswers>(
  { save, onSaved }: StepProps,
  key: Key,
  saved: TypedAnswers[Key],
  read?: (typed: TypedAnswers[Key]) => Sent<'updateMe'> & { problem?: string },
): Answer<TypedAnswers[Key]> {
  const initial = { [key]: useProfileDraft.getState().typed[key] ?? saved } as Pick<TypedAnswers, Key>;
  const form = useForm(save, initial, {
    toInput: read && ((values) => read(values[key])),
    check: (values) => ({ [key]: read?.(values[key]).problem }),
    onSaved: (me) => {
      keepTyped(key, undefined);
      onSaved(me);
    },
  });
  return {
    value: form.values[key],
    change: (value) => {
      form.set(key, value);
      keepTyped(key, value);
    },
    error: form.errors[key],
    failure: form.message,
    submit: form.submit,
  };
}
