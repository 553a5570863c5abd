import { type ReactNode, useState } from 'react';
import { Button, Notice, Row, RowCard, Screen, Section, Text, toast, View } from '@/components/ui';
import { isLocked } from '@/domain/payroll/lock';
import { firstName } from '@/domain/text/words';
import { useEditor } from '@/hooks/useEditor';
import { useList, useRecord } from '@/hooks/useFetched';
import { useTable } from '@/hooks/useRecords';
import { useBusiness, useFormat, useWorkspace } from '@/hooks/useSession';
import { newId } from '@/services/device/newId';
import { goBack } from '@/utils/goBack';
import type { TimeClaim } from '@contracts/time';
import { RefusedNotice } from '../outbox/Unsent';
import { ClaimSummary } from './ClaimSummary';
import { ReasonSheet } from './ReasonSheet';
import { useTaskName } from './tasks';
import { timesOf } from './wording';
import { WorkedFields } from './WorkedFields';
import { valuesOf, workedFrom } from './workedValues';

/** So that the admin can tell whether the time has been counted already. */
function SameDay({ claim: { memberId, day, entryId } }: { claim: TimeClaim }): ReactNode {
  const format = useFormat();
  const nameOf = useTaskName();
  const entries = useList('timeEntries', { memberId, from: day, to: day }).records;
  if (entries.length === 0) return null;
  return (
    <Section title="Already counted that day">
      <RowCard>
        {entries.map((entry) => (
          <Row
            key={entry.id}
            title={timesOf(entry, format)}
            detail={entry.id === entryId ? 'Approving replaces these times' : nameOf(entry)}
            end={entry.clockOut && <Text variant="figure">{format.hours(entry.minutes)} h</Text>}
          />
        ))}
      </RowCard>
    </Section>
  );
}

function Decision({
  claim,
  name,
  children,
}: {
  claim: TimeClaim;
  name: string;
  children: ReactNode;
}): ReactNode {
  const { change } = useWorkspace();
  const business = useBusiness();
  const { timeZone } = business;
  const { id, memberId, entryId } = claim;
  const entry = useRecord('timeEntries', entryId).record;
  const [declining, setDeclining] = useState(false);

  const form = useEditor({
    initial: valuesOf(claim, timeZone),
    save(values) {
      const worked = workedFrom(values, claim, timeZone);
      const clockOut = worked.clockOut ?? undefined;
      return change('approveTimeClaim', { ...worked, clockOut, id, newEntryId: newId() });
    },
    done() {
      toast.done('Times approved');
      goBack('/timesheets');
    },
  });

  const footer = (
    <>
      <Notice tone="red" title={form.problem} />
      <View className="flex-row items-center gap-2.5">
        <Button kind="destructive" label="Decline" onPress={() => setDeclining(true)} className="grow" />
        <Button icon="checkmark" label="Approve" busy={form.busy} onPress={form.submit} className="grow-2" />
      </View>
    </>
  );
  return (
    <Screen
      title={name}
      subtitle={claim.source === 'proposed' ? 'Proposed times' : 'Kept by the clock'}
      back="/timesheets"
      footer={footer}
    >
      <RefusedNotice id={id} />
      {children}
      <SameDay claim={claim} />
      {isLocked(business, claim.day) && (
        <Notice
          tone="blue"
          icon="lock-closed"
          title="Its pay period is approved"
          detail="What you approve is paid in the next one, as an adjustment."
        />
      )}
      <Section title="Times to pay" />
      <WorkedFields form={form} memberId={memberId} original={claim} wageRateMinor={entry?.wageRateMinor} />
      {declining && (
        <ReasonSheet
          optional
          title="Decline these times?"
          message={`${firstName(name)} will see that you declined them, with your reason.`}
          action="Decline times"
          outcome="Times declined"
          back="/timesheets"
          save={(reason) => change('declineTimeClaim', { id, reason })}
          onClose={() => setDeclining(false)}
        />
      )}
    </Screen>
  );
}

/** An admin approves a claim, as it stands or with other times, or declines it. */
export function ClaimReview({ claim }: { claim: TimeClaim }): ReactNode {
  const name = useTable('members').get(claim.memberId)?.name ?? '';
  const summary = (
    <RowCard>
      <ClaimSummary claim={claim} />
    </RowCard>
  );
  // The clock-out of a kept clock-in may arrive while this is open.
  return claim.status === 'waiting' ? (
    <Decision key={claim.clockOut} claim={claim} name={name}>
      {summary}
    </Decision>
  ) : (
    <Screen title={name} back="/timesheets">
      {summary}
    </Screen>
  );
}
