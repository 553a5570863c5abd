import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { SaveFooter, Screen, TextField, toast } from '@/components/ui';
import { dayOf } from '@/domain/calendar/days';
import { customerName } from '@/domain/customers/names';
import { useEditor } from '@/hooks/useEditor';
import { useTable } from '@/hooks/useRecords';
import { useBusiness, useFormat, useWorkspace } from '@/hooks/useSession';
import { newId } from '@/services/device/newId';
import { goBack } from '@/utils/goBack';
import { isRefusal } from '@contracts/refusal';

/** The visit in words. They stay if the job is taken away while the note is being written. */
function useAbout(jobId: string): string {
  const format = useFormat();
  const { timeZone } = useBusiness();
  const job = useTable('jobs').get(jobId);
  const customer = useTable('customers').get(job?.customerId ?? '');
  const [about, setAbout] = useState('');
  if (job && !about) setAbout(`${customerName(customer)} · ${format.day(dayOf(job.start, timeZone))}`);
  return about;
}

export function NoteForm(): ReactNode {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const { change } = useWorkspace();
  const about = useAbout(jobId);

  const form = useEditor({
    initial: { text: '' },
    save: ({ text }) =>
      change('leaveOfficeNote', { id: newId(), jobId, about, text }).catch((error) => {
        if (!isRefusal(error) || !error.problem.kept) throw error;
      }),
    done() {
      toast.done('Note left for the office');
      goBack(`/jobs/${jobId}`);
    },
  });

  return (
    <Screen
      title="Note for the office"
      subtitle={about}
      back={`/jobs/${jobId}`}
      footer={<SaveFooter form={form} label="Send to the office" />}
    >
      <TextField
        form={form}
        name="text"
        label="Your note"
        hint="The customer and your teammates do not see it."
        placeholder="Something broken, supplies running low, a wish of the customer’s…"
        multiline
        numberOfLines={6}
        autoFocus
      />
    </Screen>
  );
}
