import { useRef, useState } from 'react';
import { contract, type EndpointName, type Output, type Sent } from '@/domain/contract';
import { type FieldMessages, fieldMessages } from '@/domain/contract/failure';
import type { ApiError } from '@/services/ApiError';
import type { Write } from './query';

type TextKey<Values> = { [Key in keyof Values]: Values[Key] extends string ? Key : never }[keyof Values] &
  string;

interface Options<Name extends EndpointName, Values> {
  /** What to send, where that is not the values themselves. */
  toInput?: (values: Values) => Sent<Name>;
  /** Messages that the contract cannot give, such as for text that does not read as an amount. */
  check?: (values: Values) => Partial<FieldMessages>;
  onSaved?: (saved: Output<Name>) => void;
}

export interface Form<Values> {
  values: Values;
  set: <Key extends keyof Values & string>(name: Key, value: Values[Key]) => void;
  /** Spread on a `Field`. */
  field: (name: TextKey<Values>) => { value: string; onChangeText: (text: string) => void; error?: string };
  /** By path: `name`, `divisions.0.maxAge`. */
  errors: FieldMessages;
  /** A failure that belongs to no field. Show it in a `Notice`. */
  message: string | null;
  busy: boolean;
  /** Changed since it was last saved. Give it to a `DiscardGuard`. */
  unsaved: boolean;
  submit: () => void;
  reset: () => void;
}

const rootOf = (path: string): string => path.replace(/\..*/, '');

/** A form for one write, checked by that endpoint's own schema. Name the values as the input names them. */
export function useForm<Name extends EndpointName, Values extends object>(
  write: Pick<Write<Name>, 'endpoint' | 'mutateAsync' | 'isPending'>,
  initial: Values,
  { toInput, check, onSaved }: Options<Name, Values> = {},
): Form<Values> {
  const [values, setValues] = useState(initial);
  const [saved, setSaved] = useState(initial);
  const [errors, setErrors] = useState<FieldMessages>({});
  const [message, setMessage] = useState<string | null>(null);
  const sending = useRef(false);

  const show = (fields: FieldMessages, otherwise: string | null = null): void => {
    const paths = Object.keys(fields);
    const stray = paths.find((path) => !(rootOf(path) in values));
    setErrors(fields);
    setMessage(paths.length === 0 ? otherwise : stray === undefined ? null : (fields[stray] ?? null));
  };

  const set: Form<Values>['set'] = (name, value) => {
    setValues((before) => ({ ...before, [name]: value }));
    setMessage(null);
    setErrors((before) =>
      Object.fromEntries(Object.entries(before).filter(([path]) => rootOf(path) !== name)),
    );
  };

  const submit = (): void => {
    if (sending.current) return;
    const input = toInput ? toInput(values) : (values as Sent<Name>);
    const { error } = contract[write.endpoint].input.safeParse(input);
    const problems = error ? fieldMessages(error) : {};
    for (const [path, problem] of Object.entries(check?.(values) ?? {}))
      if (problem) problems[path] = problem;
    show(problems);
    if (Object.keys(problems).length > 0) return;

    sending.current = true;
    void write
      .mutateAsync(input)
      .then(
        (result) => {
          setSaved(values);
          onSaved?.(result);
        },
        (failure: ApiError) => show(failure.fields ?? {}, failure.message),
      )
      .finally(() => (sending.current = false));
  };

  return {
    values,
    set,
    field: (name) => ({
      value: values[name] as string,
      onChangeText: (text) => set(name, text as Values[typeof name]),
      error: errors[name],
    }),
    errors,
    message,
    busy: write.isPending,
    unsaved: JSON.stringify(values) !== JSON.stringify(saved),
    submit,
    reset: () => {
      setValues(initial);
      setSaved(initial);
      show({});
    },
  };
}
