import type { ReactNode } from 'react';
import { FormSheet, Text, TextField, toast } from '@/components/ui';
import { isWanted } from '@/domain/messages/topics';
import { useEditor } from '@/hooks/useEditor';
import { useTable } from '@/hooks/useRecords';
import { useBusiness, useWorkspace } from '@/hooks/useSession';
import type { BookingRequest } from '@contracts/requests';

export function DeclineSheet({ request, onClose }: { request: BookingRequest; onClose(): void }): ReactNode {
  const { change } = useWorkspace();
  const mutedMessages = useTable('customers').get(request.customerId ?? '')?.mutedMessages;
  const mailed = isWanted(useBusiness(), { ...request, mutedMessages }, 'requestDeclined');
  const form = useEditor({
    initial: { reason: '' },
    guarded: false,
    save: ({ reason }) => change('declineRequest', { id: request.id, reason }),
    done() {
      toast.done('Request declined');
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title="Decline this request?"
      label="Decline request"
      kind="confirmDestructive"
      onClose={onClose}
    >
      <Text ink="muted">
        {mailed
          ? `${request.name} gets a mail in about 10 minutes, without your reason.`
          : `No message goes to ${request.name}, so let them know yourself.`}
      </Text>
      <TextField
        form={form}
        name="reason"
        label="Reason"
        aside="Optional"
        hint="Only admins see it."
        multiline
      />
    </FormSheet>
  );
}
