import { type ReactNode, useState } from 'react';
import { confirm, MoreMenu, Notice, SaveFooter, Screen, TextField, toast } from '@/components/ui';
import { customerName } from '@/domain/customers/names';
import { isFirstPlace } from '@/domain/places/firstPlace';
import { patchBetween } from '@/domain/records/patch';
import { useAction } from '@/hooks/useAction';
import { useEditor } from '@/hooks/useEditor';
import { useTable } from '@/hooks/useRecords';
import { useWorkspace } from '@/hooks/useSession';
import { newId } from '@/services/device/newId';
import { goBack } from '@/utils/goBack';
import type { Place } from '@contracts/places';
import { RefusedNotice } from '../outbox/Unsent';

function PlaceMenu({ place: { id, customerId } }: { place: Place }): ReactNode {
  const { change } = useWorkspace();
  const remove = useAction(async () => {
    const message = 'Its access notes are deleted. Jobs there stay as they are.';
    if (!(await confirm({ title: 'Remove this address?', message, action: 'Remove' }))) return;
    await change('deletePlace', { id });
    toast.done('Address removed');
    goBack(`/customers/${customerId}`);
  });
  return (
    <MoreMenu
      title="Address"
      items={[{ label: 'Remove address', icon: 'trash-outline', destructive: true, onPress: remove.run }]}
    />
  );
}

export function PlaceForm({ customerId, place }: { customerId: string; place?: Place }): ReactNode {
  const { change } = useWorkspace();
  const customer = useTable('customers').get(customerId);
  const [id] = useState(place?.id ?? newId);

  const form = useEditor({
    initial: { address: place?.address ?? '', crewNotes: place?.crewNotes ?? '' },
    save: (values, initial) =>
      place
        ? change('updatePlace', { id, ...patchBetween(initial, values) })
        : change('createPlace', { id: customer?.address ? id : customerId, customerId, ...values }),
    done() {
      toast.done('Address saved');
      goBack(`/customers/${customerId}`);
    },
  });

  return (
    <Screen
      title={place ? 'Edit address' : 'New address'}
      subtitle={customerName(customer)}
      back={`/customers/${customerId}`}
      actions={place && !isFirstPlace(place) && <PlaceMenu place={place} />}
      footer={<SaveFooter form={form} label="Save address" />}
    >
      <RefusedNotice id={id} />
      <TextField
        form={form}
        name="address"
        label="Address"
        hint={place && 'Changing it also updates the visits still to come.'}
      />
      <TextField
        form={form}
        name="crewNotes"
        label="Access notes"
        aside="For the crew"
        placeholder="Key, alarm code, parking, pets, no bleach…"
        multiline
        numberOfLines={6}
      />
      <Notice
        tone="blue"
        icon="lock-closed"
        title="Only for the cleaners who go there"
        detail="They see these notes from the day before their visit to the end of its day. The notes are never mailed or given to the assistant."
      />
    </Screen>
  );
}
