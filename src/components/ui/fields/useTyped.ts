import { useState } from 'react';

interface Typed {
  value: string;
  onChangeText(text: string): void;
  onBlur(): void;
}

/**
 * For a value that is typed as text. The text stays as typed until the field is left, and is then written
 * the usual way. `write` gives null for a value that could not be read, whose text must stay to be corrected.
 */
export function useTyped<Value>(
  { value, set }: { value: Value; set(value: Value): void },
  read: (text: string) => Value,
  write: (value: Value) => string | null,
): Typed {
  const [draft, setDraft] = useState<{ text: string; value: Value }>();
  return {
    value: draft && Object.is(draft.value, value) ? draft.text : (write(value) ?? ''),
    onChangeText(text) {
      setDraft({ text, value: read(text) });
      set(read(text));
    },
    onBlur() {
      if (write(value) !== null) setDraft(undefined);
    },
  };
}
