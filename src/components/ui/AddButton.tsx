import type { ReactNode } from 'react';
import { useDesk } from '@/hooks/useDesk';
import { Button, RoundButton } from './Button';

/** A list's "+" in its header. On a desk there is room for its words. */
export function AddButton(props: { label: string; onPress(): void }): ReactNode {
  return useDesk() ? <Button icon="add" {...props} /> : <RoundButton icon="add" primary {...props} />;
}
