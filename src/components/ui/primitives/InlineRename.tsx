import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from './TextField';

interface Props {
  name: string;
  label?: string;
  limit?: number;
  /** Called once: with the new name, or with nothing when it is unchanged or the writer backs out. */
  onDone: (name?: string) => void;
}

/** Takes the place of a name while it is edited. Return or leaving saves it, and Escape backs out. */
export function InlineRename({ name, label, limit, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(name);
  const isFinished = useRef(false);
  const trimmed = draft.trim();

  const finish = (result?: string): void => {
    if (isFinished.current) return;
    isFinished.current = true;
    onDone(result === name ? undefined : result);
  };
  const submit = (): void => {
    if (trimmed !== '' && draft.length <= (limit ?? Infinity)) finish(trimmed);
  };

  // On a phone, going back or scrolling the row out of its list unmounts the field without a blur.
  const keepDraft = useEffectEvent(() => trimmed !== name && submit());
  useEffect(() => () => void keepDraft(), []);

  return (
    <TextField
      autoFocus
      selectTextOnFocus
      className="shrink grow"
      label={label ?? t('title')}
      value={draft}
      limit={limit}
      error={trimmed === '' ? t('titleRequired') : undefined}
      returnKeyType="done"
      blurOnSubmit={false}
      onChangeText={setDraft}
      onSubmitEditing={submit}
      onBlur={() => (trimmed === '' ? finish() : submit())}
      onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && finish()}
    />
  );
}
