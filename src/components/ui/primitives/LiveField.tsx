import { useState, type ComponentProps, type ReactElement } from 'react';

import { TextField } from './TextField';

interface Props extends Omit<ComponentProps<typeof TextField>, 'error' | 'onChangeText' | 'onBlur'> {
  errorOf: (text: string) => string | undefined;
  onSave: (text: string) => void;
}

/** Saves as the writer types. While the text is refused, what is saved is the value from before the edit. */
export function LiveField({ value, errorOf, onSave, ...field }: Props): ReactElement {
  const [draft, setDraft] = useState<{ text: string; before: string }>();
  const error = draft && errorOf(draft.text);

  const change = (text: string): void => {
    const before = draft?.before ?? value;
    setDraft({ text, before });
    onSave(errorOf(text) === undefined ? text : before);
  };

  return (
    <TextField
      {...field}
      value={draft?.text ?? value}
      error={error}
      onChangeText={change}
      onBlur={() => error === undefined && setDraft(undefined)}
    />
  );
}
