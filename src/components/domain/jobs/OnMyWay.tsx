import type { ReactNode } from 'react';
import { Button } from '@/components/ui';
import { nextToStart } from '@/domain/jobs/agenda';
import { firstName } from '@/domain/text/words';
import { useToday } from '@/hooks/useNow';
import { useTable } from '@/hooks/useRecords';
import { useBusiness, useMe } from '@/hooks/useSession';
import { writeText } from '@/services/device/writeText';
import type { Job } from '@contracts/jobs';

/** For the crew of a job that waits to be started today, if its customer has a phone. */
export function OnMyWay({ job }: { job: Job }): ReactNode {
  const me = useMe();
  const today = useToday();
  const { name, timeZone } = useBusiness();
  const phone = useTable('customers').get(job.customerId)?.phone;
  if (!phone || !job.assigneeIds.includes(me.id) || !nextToStart([job], today, timeZone)) return null;

  // A customer may be a firm, so nobody is greeted by name.
  const text = `Hello, this is ${firstName(me.name)} from ${name}. I'm on my way to you now.`;
  return (
    <Button
      kind="secondary"
      icon="navigate-outline"
      label="On my way"
      onPress={() => writeText(phone, text)}
    />
  );
}
