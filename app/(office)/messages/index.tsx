import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SentMail } from '@/components/domain/messages/SentMail';

export default function Route(): ReactNode {
  return <SentMail first={useLocalSearchParams().state === 'failed' ? 'failed' : 'all'} />;
}
