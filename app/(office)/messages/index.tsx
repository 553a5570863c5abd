import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { backOfficeScreen } from '@/components/domain/frame/later';

const SentMail = backOfficeScreen('SentMail');

export default function Route(): ReactNode {
  return <SentMail first={useLocalSearchParams().state === 'failed' ? 'failed' : 'all'} />;
}
