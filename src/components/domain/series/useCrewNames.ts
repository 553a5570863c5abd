import { firstName } from '@/domain/text/words';
import { useTable } from '@/hooks/useRecords';

/** "Ana, Marcus", for a job or for the terms of a series. */
export function useCrewNames(): (work: { assigneeIds: string[] }) => string {
  const members = useTable('members');
  return ({ assigneeIds }) =>
    assigneeIds
      .flatMap((id) => members.get(id) ?? [])
      .map(({ name, active }) => (active ? firstName(name) : `${firstName(name)} (removed)`))
      .join(', ') || 'Nobody';
}
