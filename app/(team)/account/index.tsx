import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AccountScreen } from '@/components/domain/account/AccountScreen';

export default function AccountRoute(): ReactNode {
  return <AccountScreen back="/more" onDelete={() => router.push('/account/delete')} />;
}
