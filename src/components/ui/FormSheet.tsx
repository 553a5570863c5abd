import type { ComponentProps, ReactNode } from 'react';
import { SaveFooter } from './SaveFooter';
import { Sheet } from './Sheet';

type FormSheetProps = ComponentProps<typeof SaveFooter> & {
  form: { dirty: boolean };
  title: string;
  onClose(): void;
  children: ReactNode;
};

/** A short form over the screen: its fields, and one button that `label` names. */
export function FormSheet({ title, onClose, children, ...footer }: FormSheetProps): ReactNode {
  return (
    <Sheet title={title} dirty={footer.form.dirty} onClose={onClose} footer={<SaveFooter {...footer} />}>
      {children}
    </Sheet>
  );
}
