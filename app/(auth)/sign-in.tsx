import type { ReactNode } from 'react';
import { Entrance } from '@/components/domain/account/Entrance';

export default function SignInRoute(): ReactNode {
  return <Entrance />;
}
