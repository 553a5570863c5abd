import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Button,
  Card,
  MoneyField,
  Notice,
  RoundButton,
  SaveFooter,
  Screen,
  Section,
  TextField,
  toast,
} from '@/components/ui';
import { isLocked } from '@/domain/payroll/lock';
import { patchBetween } from '@/domain/records/patch';
import { firstName } from '@/domain/text/words';
import { useEditor } from '@/hooks/useEditor';
import { useTable } from '@/hooks/useRecords';
import { useBusiness, useFormat, useWorkspace } from '@/hooks/useSession';
import { goBack } from '@/utils/goBack';
import * as field from '@contracts/fields';
import type { TimeEntry } from '@contracts/time';
import { RefusedNotice } from '../outbox/Unsent';
import { EditTrail } from './EditTrail';
import { EntryFlags } from './EntryFlags';
import { ReasonSheet } from './ReasonSheet';
import { timesOf } from './wording';
import { WorkedFields } from './WorkedFields';
import { valuesOf, workedFrom } from './workedValues';

/** An admin reviews, corrects, closes or removes one entry. */
export function EntryForm({ entry }: { entry: TimeEntry }): ReactNode {
  const { change } = useWorkspace();
  const business = useBusiness();
  const { timeZone } = business;
  const locked = entry.clockOut !== null && isLocked(business, entry.day);
  const format = useFormat();
  const { id, memberId } = entry;
  const name = useTable('members').get(memberId)?.name ?? '';
  const [original] = useState(entry);
  const [removing, setRemoving] = useState(false);

  const form = useEditor({
    initial: { ...valuesOf(original, timeZone), wageRateMinor: original.wageRateMinor, editReason: '' },
    save({ wageRateMinor, editReason, ...values }) {
      const patch = patchBetween(original, { ...workedFrom(values, original, timeZone), wageRateMinor });
      return change('updateTimeEntry', { ...patch, clockOut: patch.clockOut ?? undefined, id, editReason });
    },
    done() {
      toast.done('Entry saved');
      goBack('/timesheets');
    },
  });
  const typedRate = field.amount.safeParse(useWatch({ control: form.control, name: 'wageRateMinor' })).data;

  return (
    <Screen
      title={name}
      subtitle={`${format.date(entry.day)} · ${timesOf(entry, format)}`}
      back="/timesheets"
      actions={
        <>
          <RoundButton
            icon="time-outline"
            label="History"
            onPress={() => router.push(`/timesheets/${id}/history`)}
          />
          {!locked && (
            <RoundButton icon="trash-outline" label="Remove this entry" onPress={() => setRemoving(true)} />
          )}
        </>
      }
      footer={
        locked ? (
          <Notice
            tone="grey"
            icon="lock-closed"
            title="Its pay period is approved"
            detail="Reopen the period to change this entry."
          >
            <Button
              kind="secondary"
              label="Open Payroll"
              onPress={() => router.push(`/payroll?day=${entry.day}`)}
            />
          </Notice>
        ) : (
          <SaveFooter form={form} label="Save entry" />
        )
      }
    >
      <RefusedNotice id={id} />
      <EntryFlags entry={entry} />
      {!entry.clockOut && (
        <Notice tone="amber" icon="stopwatch" title="Still running" detail="Enter a clock-out to close it." />
      )}
      <WorkedFields form={form} memberId={memberId} original={original} wageRateMinor={typedRate ?? 0} />
      <MoneyField form={form} name="wageRateMinor" label="Hourly rate" hint="For this entry only." />
      <TextField
        form={form}
        name="editReason"
        label="Reason for the change"
        aside="Required"
        hint={`${firstName(name)} sees this, and the old values.`}
      />
      {entry.edits.length > 0 && (
        <Section title="Corrections">
          <Card>
            <EditTrail entry={entry} />
          </Card>
        </Section>
      )}
      {removing && (
        <ReasonSheet
          title="Remove this entry?"
          message={`It will not be paid. ${firstName(name)} will still see its times, with your reason.`}
          action="Remove entry"
          outcome="Entry removed"
          back="/timesheets"
          save={(editReason) => change('removeTimeEntry', { id, editReason })}
          onClose={() => setRemoving(false)}
        />
      )}
    </Screen>
  );
}
