import type { Loading } from '@/components/ui';
import { useList } from '@/hooks/useFetched';

/** The team's list is whole from the moment that the device has its working set. */
export const useFirstSync = (): Loading => useList('members', {});
