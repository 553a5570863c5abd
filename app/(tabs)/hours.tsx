import type { ReactNode } from 'react';
import { Screen } from '@/components/ui';

export default function Route(): ReactNode {
  return <Screen title="My Hours">{null}</Screen>;
}
