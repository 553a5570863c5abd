import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceChip, ChoiceRow, TextField } from '@/components/ui';
import { placeAt } from '@/domain/places/addresses';
import type { Place } from '@contracts/places';
import { usePlaces } from '../../places/usePlaces';
import type { JobEditor } from './jobValues';

/** An address that is typed a little differently would otherwise leave the crew at a locked door. */
function aboutNotes(places: Place[], chosen?: Place): string | undefined {
  if (chosen) return chosen.crewNotes ? 'The crew gets this address’s access notes.' : undefined;
  return places.some(({ crewNotes }) => crewNotes)
    ? 'Not a saved address, so the crew gets no access notes.'
    : undefined;
}

/** Any address can be typed. The customer's own are a tap away, when there is a choice. */
export function AddressField({ form }: { form: JobEditor }): ReactNode {
  const [customerId, typed] = useWatch({ control: form.control, name: ['customerId', 'address'] });
  const places = usePlaces(customerId);
  const chosen = placeAt(places, typed);
  return (
    <>
      <TextField form={form} name="address" label="Address" hint={aboutNotes(places, chosen)} />
      {places.some((place) => place !== chosen) && (
        <ChoiceRow label="Saved addresses">
          {places.map(({ id, address = '' }) => (
            <ChoiceChip
              key={id}
              icon="home-outline"
              label={address || 'No address'}
              selected={id === chosen?.id}
              onPress={() => form.setValue('address', address, { shouldDirty: true })}
            />
          ))}
        </ChoiceRow>
      )}
    </>
  );
}
