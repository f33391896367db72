import { useState } from 'react';
import { errorMessage } from '../api';
import { useServerCall } from './useServerCall';

interface OneFieldSchema<Name extends string> {
  safeParse(input: unknown): { data?: Record<Name, string>; error?: { issues: { message: string }[] } };
}

interface TextFormOptions<Name extends string> {
  schema: OneFieldSchema<Name>;
  name: Name;
  initial?: string;
  send: (value: string) => Promise<unknown>;
}

interface TextForm {
  /** Props for the form's TextField. */
  field: { value: string; error?: string; onChangeText: (text: string) => void; onSubmitEditing: () => void };
  submit: () => void;
  busy: boolean;
  failure: Error | null;
}

/** A form of one text field, checked by a shared schema and then sent. Either's refusal shows beside the field. */
export function useTextForm<Name extends string>({
  schema,
  name,
  initial = '',
  send,
}: TextFormOptions<Name>): TextForm {
  const [value, setValue] = useState(initial);
  const [error, setError] = useState<string>();
  const call = useServerCall(send, (failure) => setError(errorMessage(failure)));

  const submit = (): void => {
    if (call.isPending) return;
    const parsed = schema.safeParse({ [name]: value });
    setError(parsed.error?.issues[0]?.message);
    if (parsed.data) call.mutate(parsed.data[name]);
  };
  const onChangeText = (text: string): void => {
    setValue(text);
    setError(undefined);
  };
  return {
    field: { value, error, onChangeText, onSubmitEditing: submit },
    submit,
    busy: call.isPending,
    failure: error ? call.error : null,
  };
}
