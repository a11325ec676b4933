import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { fieldError } from '@i18n/fieldErrors';
import { refusalText } from '@i18n/translate';
import type { Refusal, Result } from '@models/changes/refusal';

type Values = Record<string, unknown>;

/** A form's values before they are valid: any of them may still be blank. */
export type Unfinished<Shape> = { [Key in keyof Shape]?: Shape[Key] | null };

export interface Bound<Value> {
  value: Value | null | undefined;
  error: string | undefined;
  onChange(value: Value | null): void;
}

/** Any form that has these fields, for a group of inputs that several forms share. */
export interface FormWith<Fields> {
  field: AllOf<
    { [Key in keyof Fields]: (name: Key) => Bound<Fields[Key]> }[keyof Fields]
  >;
}

type AllOf<Union> = (
  Union extends unknown ? (one: Union) => void : never
) extends (all: infer All) => void
  ? All
  : never;

/** The first message under a field, which may be a list or an object. */
function messageIn(error: unknown): string | undefined {
  if (typeof error !== 'object' || error === null) return undefined;
  if ('message' in error && typeof error.message === 'string')
    return error.message;
  return Object.values(error).map(messageIn).find(Boolean);
}

/** A form checked by the same schema as the server. A refusal keeps everything that was typed. */
export function useEntryForm<Input, Output, Answer>(options: {
  schema: z.ZodType<Output, Input>;
  initial: NoInfer<Unfinished<Input>>;
  send(values: Output): Promise<Result<Answer>>;
  onDone?(answer: Answer, values: Output): unknown;
}) {
  const form = useForm<Values>({
    resolver: zodResolver(options.schema as z.ZodType<Values, Values>, {
      error: fieldError,
    }),
    defaultValues: options.initial as Values as never,
  });
  const values = useWatch({ control: form.control }) as Unfinished<Input>;
  const { errors, isDirty, isSubmitted, isSubmitting } = form.formState;
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const shownFields = useRef(new Set<string>());
  const progress = useRef<'editing' | 'sending' | 'saved'>('editing');

  function set<Key extends keyof Input & string>(
    name: Key,
    value: Input[Key] | null,
  ) {
    if (progress.current === 'saved') progress.current = 'editing';
    setRefusal(null);
    form.setValue(name as string, value, {
      shouldDirty: true,
      shouldValidate: isSubmitted,
    });
  }

  async function submit() {
    // A second tap can land after the save and before the form has gone.
    if (progress.current !== 'editing') return;
    progress.current = 'sending';
    setRefusal(null);
    let saved = false;
    try {
      await form.handleSubmit(
        async checked => {
          const result = await options.send(checked as Output);
          if (!result.ok) return setRefusal(result.refusal);
          saved = true;
          progress.current = 'saved';
          await options.onDone?.(result.value, checked as Output);
        },
        faults => {
          if (!Object.keys(faults).some(name => shownFields.current.has(name)))
            setRefusal({ code: 'common.invalid' });
        },
      )();
    } finally {
      if (!saved) progress.current = 'editing';
    }
  }

  return {
    values,
    set,
    submit,
    refusal,
    dirty: isDirty,
    sending: isSubmitting,
    /** Asked at the moment of leaving, which may come before the next render. */
    isSaved: () => progress.current === 'saved',
    reset(next: Unfinished<Input>) {
      if (progress.current === 'saved') progress.current = 'editing';
      form.reset(next as Values);
    },
    /** A refusal that no field shows. */
    problem:
      refusal && !shownFields.current.has(refusal.field ?? '')
        ? refusalText(refusal)
        : null,
    field<Key extends keyof Input & string>(
      name: Key,
    ): Bound<Exclude<Input[Key], undefined | null>> {
      shownFields.current.add(name);
      return {
        value: values[name] as Exclude<Input[Key], undefined | null>,
        error:
          refusal?.field === name
            ? refusalText(refusal)
            : messageIn(errors[name]),
        onChange: value => set(name, value),
      };
    },
  };
}
