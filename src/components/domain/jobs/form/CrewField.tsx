import type { ReactNode } from 'react';
import { ChoiceChip, ChoiceRow, FieldFrame, useField, View } from '@/components/ui';
import { dayOf } from '@/domain/calendar/days';
import { overlapsOf } from '@/domain/jobs/overlaps';
import { useList } from '@/hooks/useFetched';
import { useBusiness } from '@/hooks/useSession';
import type { Member } from '@contracts/members';
import { AwayNotices, useAway } from '../../crew/AwayNotices';
import { useTeam } from '../useTeam';
import { nameOnTeam } from '../wording';
import type { JobEditor, JobValues } from './jobValues';
import { OverlapNotice, UncheckedNotice } from './OverlapNotices';
import { useTimes } from './TimeFields';

const LABEL = 'Assign to';

/** Shows who is busy at the job's time before they are chosen, and with what once they are. */
export function CrewField({ form }: { form: JobEditor }): ReactNode {
  const {
    value: chosen,
    error,
    set,
  } = useField<string[], JobValues>({ form, name: 'assigneeIds', label: LABEL });
  const { timeZone } = useBusiness();
  const team = useTeam(chosen);
  const { span } = useTimes(form);
  const { start, end } = span ?? form.getValues('exact');
  const others = useList('jobs', { from: dayOf(start, timeZone), to: dayOf(end, timeZone) });
  const wholeTeam = { id: form.getValues('id'), start, end, assigneeIds: team.map(({ id }) => id) };
  const overlaps = span ? overlapsOf(wholeTeam, others.records) : [];
  const away = useAway(span);

  function chip(member: Member): ReactNode {
    const selected = chosen.includes(member.id);
    const isTheirs = ({ memberId }: { memberId: string }): boolean => memberId === member.id;
    const hindrance = away.some(isTheirs) ? 'away' : overlaps.some(isTheirs) ? 'busy' : undefined;
    return (
      <View key={member.id} className="min-w-36 grow basis-[40%] desk:grow-0 desk:basis-54">
        <ChoiceChip
          multiple
          label={nameOnTeam(member)}
          count={hindrance}
          icon={hindrance ? undefined : selected ? 'checkmark-circle' : 'add'}
          selected={selected}
          onPress={() => set(selected ? chosen.filter((id) => id !== member.id) : [...chosen, member.id])}
        />
      </View>
    );
  }

  return (
    <>
      <FieldFrame
        label={LABEL}
        aside={chosen.length > 0 ? `${chosen.length} selected` : 'Nobody yet'}
        error={error}
      >
        <ChoiceRow label={LABEL}>{team.map(chip)}</ChoiceRow>
      </FieldFrame>
      <AwayNotices span={span} memberIds={chosen} />
      {team
        .filter(({ id }) => chosen.includes(id))
        .map(({ id, name }) => (
          <OverlapNotice key={id} name={name} overlaps={overlaps.filter(({ memberId }) => memberId === id)} />
        ))}
      {chosen.length > 0 && <UncheckedNotice of={others} />}
    </>
  );
}
