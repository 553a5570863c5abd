import type { ReactNode } from 'react';
import { Screen } from '@/components/ui';

export default function Route(): ReactNode {
  return <Screen title="Home">{null}</Screen>;
}
