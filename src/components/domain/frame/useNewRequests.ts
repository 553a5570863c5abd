import { useRecords } from '@/hooks/useRecords';

export const useNewRequestCount = (): number => useRecords('requests', { status: 'new' }).length;
