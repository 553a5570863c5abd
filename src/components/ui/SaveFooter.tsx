import type { ReactNode } from 'react';
import { Button } from './Button';
import { Notice } from './Notice';

interface SaveFooterProps {
  form: { submit(): void; busy: boolean; problem?: string };
  label: string;
}

/** A form's one button, under the reason why it last failed. */
export function SaveFooter({ form, label }: SaveFooterProps): ReactNode {
  return (
    <>
      <Notice tone="red" title={form.problem} />
      <Button label={label} busy={form.busy} onPress={form.submit} />
    </>
  );
}
