import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { Button, Card, Text, View } from '@/components/ui';
import { plural } from '@/domain/text/words';
import { useMe, useWorkspace } from '@/hooks/useSession';
import { newId } from '@/services/device/newId';
import { type Change, heldUpBy, operationOf } from '@/stores/outbox';
import { clashesOf, whyNoChoice, withLatestClash } from '@/stores/revisions';
import { ChangeRow } from './ChangeRow';
import { type Choices, ConflictChoices, SaveChoicesButton } from './Conflict';
import { labelOf, valueInWords } from './describe';
import { FixButton } from './FixButton';
import { useDiscard } from './useDiscard';
import { useReader } from './useReader';

/** Its record is gone, or no longer this person's to change, so there is no form to go back to. */
const isBeyondFixing = ({ refused }: Change): boolean =>
  refused?.code === 'forbidden' || (refused?.code === 'not_found' && !refused.fields);

/** So that what was typed can at least be copied. */
function WhatWasTyped({ change: { input } }: { change: Change }): ReactNode {
  const reader = useReader();
  return Object.entries(input)
    .filter(([field, value]) => !/^(id|was|key|status)$|Id$/.test(field) && String(value ?? ''))
    .map(([field, value]) => (
      <Text key={field} variant="small" ink="muted" selectable>
        {labelOf(field)}: {valueInWords(field, value, reader)}
      </Text>
    ));
}

/** A change that the server refused: why, and what a person can do about it. */
export function RefusedCard({ change: saved }: { change: Change }): ReactNode {
  const { outbox } = useWorkspace();
  const { tables } = useReader();
  const author = { member: useMe(), newId };
  const change = withLatestClash(saved, tables, author);
  const noChoice = whyNoChoice(change, tables, author);
  const heldUp = useStore(outbox, ({ changes }) => heldUpBy(change, changes).length);
  const discard = useDiscard(change);
  const [choices, setChoices] = useState<Choices>({});
  const isConflict = clashesOf(change).length > 0 && !noChoice;

  return (
    <Card look="refused">
      <View className="-mt-2.5 -mb-1.5">
        <ChangeRow change={change} />
      </View>
      <Text role="alert" variant="strong" ink="red">
        {noChoice ?? change.refused?.message}
      </Text>
      {isConflict && <ConflictChoices change={change} choices={choices} onChange={setChoices} />}
      {isBeyondFixing(change) && <WhatWasTyped change={change} />}
      {heldUp > 0 && <Text>{plural(heldUp, 'later change waits', 'later changes wait')} for this one.</Text>}
      {operationOf(change).clock ? (
        <Text>Your time stays on this device and will be offered again. Tell your admin about it.</Text>
      ) : (
        <View className="flex-row flex-wrap items-baseline gap-2.5 pt-1">
          <Button kind="destructive" label="Discard" onPress={discard.run} className="grow" />
          {isConflict ? (
            <SaveChoicesButton change={change} choices={choices} />
          ) : (
            !noChoice && <FixButton change={change} editable={!isBeyondFixing(change)} />
          )}
        </View>
      )}
    </Card>
  );
}
