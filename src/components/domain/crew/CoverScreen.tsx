import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  confirm,
  EmptyPanel,
  LoadNotice,
  LongList,
  MoreMenu,
  Notice,
  SaveFooter,
  Screen,
  Section,
  toast,
  View,
} from '@/components/ui';
import { daysAway } from '@/domain/crew/absences';
import { type Choices, type Cover, decided, planCover } from '@/domain/crew/cover';
import { firstName, plural } from '@/domain/text/words';
import { useAction } from '@/hooks/useAction';
import { useEditor } from '@/hooks/useEditor';
import { useTable } from '@/hooks/useRecords';
import { useFormat, useOnline, useWorkspace } from '@/hooks/useSession';
import { goBack } from '@/utils/goBack';
import { type Absence, MOST_AT_ONCE } from '@contracts/crew';
import { RefusedNotice } from '../outbox/Unsent';
import { CoverCard } from './CoverCard';
import { useGaps } from './useGaps';

function AbsenceMenu({ id }: { id: string }): ReactNode {
  const { change } = useWorkspace();
  const remove = useAction(async () => {
    const question = {
      title: 'Delete this time off?',
      message: 'Visits that have been covered stay with their stand-ins.',
      action: 'Delete',
    };
    if (!(await confirm(question))) return;
    await change('deleteAbsence', { id });
    goBack('/time-off');
  });
  return (
    <MoreMenu
      title="Time off"
      items={[
        {
          label: 'Change the days',
          icon: 'create-outline',
          onPress: () => router.push(`/time-off/${id}/edit`),
        },
        { label: 'Delete time off', icon: 'trash-outline', destructive: true, onPress: remove.run },
      ]}
    />
  );
}

/** The stand-ins whom no mail can reach, by name. */
const unreachableIn = (plan: Cover[]): string =>
  [
    ...new Set(
      plan.flatMap(({ standIn }) => (standIn && !standIn.member.email ? firstName(standIn.member.name) : [])),
    ),
  ].join(' and ');

/** The visits of someone who is away, each with a stand-in, and one button that hands them all over. */
export function CoverScreen({ absence }: { absence: Absence }): ReactNode {
  const { id, memberId, note } = absence;
  const { change } = useWorkspace();
  const format = useFormat();
  const online = useOnline();
  const name = useTable('members').get(memberId)?.name ?? '';
  const { gaps, ...loading } = useGaps(absence);

  // Their visits leave the list once they are handed over, but they have still to be told.
  const [untold, setUntold] = useState('');
  const form = useEditor({
    initial: { chosen: {} as Choices },
    async save({ chosen }) {
      const covers = planCover(gaps, chosen);
      const visits = decided(covers);
      for (let done = 0; done < visits.length; done += MOST_AT_ONCE) {
        await change('coverAbsence', { id, visits: visits.slice(done, done + MOST_AT_ONCE) });
      }
      setUntold(unreachableIn(covers));
      return visits.length;
    },
    done: (count) =>
      toast.done(
        online ? `${plural(count, 'visit')} reassigned` : 'Saved. The crew is told once you are online',
      ),
  });
  const chosen = useWatch({ control: form.control, name: 'chosen' });
  const plan = useMemo(() => planCover(gaps, chosen), [gaps, chosen]);
  const count = decided(plan).length;
  const unreachable = unreachableIn(plan) || untold;

  return (
    <Screen
      title={`Cover for ${name}`}
      subtitle={[daysAway(absence, format), note].filter(Boolean).join(' · ')}
      back="/time-off"
      actions={<AbsenceMenu id={id} />}
      footer={
        count > 0 && <SaveFooter form={form} label={`Reassign ${plural(count, 'visit')} and tell the crew`} />
      }
      fixed
    >
      <LongList
        items={plan.map((cover) => ({ ...cover, id: cover.job.id }))}
        itemHeight={165}
        ListHeaderComponent={
          <View className="gap-2.5 pb-2">
            <RefusedNotice id={id} />
            <Notice
              tone="amber"
              title={unreachable && `Tell ${unreachable} yourself`}
              detail="Crewlark has no email for them."
            />
            <LoadNotice of={loading} />
            {plan.length > 0 && <Section title="Visits to cover" aside={plural(plan.length, 'visit')} />}
          </View>
        }
        ListEmptyComponent={
          loading.state === 'ready' ? (
            <EmptyPanel
              icon="checkmark-done-outline"
              title="Nothing left to cover"
              detail={`${firstName(name)} has no coming visit while away.`}
            />
          ) : null
        }
        draw={(item) => (
          <View className="pb-2.5">
            <CoverCard
              {...item}
              awayId={memberId}
              onChoose={(standInId) =>
                form.setValue('chosen', { ...chosen, [item.id]: standInId }, { shouldDirty: true })
              }
            />
          </View>
        )}
      />
    </Screen>
  );
}
