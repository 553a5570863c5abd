import type { ReactNode } from 'react';
import { Button, type ButtonProps } from './Button';
import { Notice } from './Notice';

interface SaveFooterProps extends Pick<ButtonProps, 'label' | 'kind' | 'whyNot'> {
  form: { submit(): void; busy: boolean; problem?: string };
}

/** A form's one button, under the reason why it last failed. */
export function SaveFooter({ form, ...button }: SaveFooterProps): ReactNode {
  return (
    <>
      <Notice tone="red" title={form.problem} />
      <Button {...button} busy={form.busy} onPress={form.submit} />
    </>
  );
}
