import type { ReactNode } from 'react';
import { Text } from '@/components/ui';

/** The line under a view that says how to use it. */
export function Hint({ children }: { children: string }): ReactNode {
  return (
    <Text variant="fine" ink="grey" className="text-center desk:text-left">
      {children}
    </Text>
  );
}
