import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import {
  AddButton,
  Avatar,
  Button,
  DataList,
  EmptyPanel,
  Pill,
  Row,
  Screen,
  Segments,
  View,
} from '@/components/ui';
import { daysAway } from '@/domain/crew/absences';
import { useList } from '@/hooks/useFetched';
import { useToday } from '@/hooks/useNow';
import { useTable } from '@/hooks/useRecords';
import { useFormat } from '@/hooks/useSession';
import type { Absence } from '@contracts/crew';
import { UnsentPill } from '../outbox/Unsent';
import { useUncovered } from './useUncovered';

const VIEWS = { coming: 'Now and coming', past: 'Past' };

const add = (): void => router.push('/time-off/new');

export function TimeOffList(): ReactNode {
  const format = useFormat();
  const today = useToday();
  const members = useTable('members');
  const uncovered = useUncovered();
  const list = useList('absences', {});
  const [view, setView] = useState<keyof typeof VIEWS>('coming');
  const absences =
    view === 'coming'
      ? list.records.filter(({ to }) => to >= today)
      : list.records.filter(({ to }) => to < today).reverse();

  const who = ({ memberId }: Absence): string => members.get(memberId)?.name ?? '';
  function standing({ id }: Absence): ReactNode {
    const open = uncovered.filter(({ absence }) => absence.id === id).length;
    return (
      <View className="items-end gap-1">
        {open > 0 && <Pill label={`${open} to cover`} icon="person-add" tone="amber" />}
        <UnsentPill id={id} />
      </View>
    );
  }

  return (
    <Screen
      title="Time off"
      back="/calendar"
      actions={<AddButton label="Mark someone away" onPress={add} />}
      wide
      fixed
    >
      <Segments options={VIEWS} value={view} onChange={(chosen) => setView(chosen)} className="desk:w-80" />
      <DataList
        items={absences}
        loading={list}
        onOpen={({ id }) => router.push(`/time-off/${id}`)}
        columns={[
          { title: 'Who', cell: who },
          { title: 'When', cell: (absence) => daysAway(absence, format) },
          { title: 'Reason', cell: ({ note }) => note },
          { title: 'Visits', alignEnd: true, cell: standing },
        ]}
        row={(absence) => (
          <Row
            lead={<Avatar name={who(absence)} />}
            title={who(absence)}
            detail={[daysAway(absence, format), absence.note].filter(Boolean).join(' · ')}
            end={standing(absence)}
          />
        )}
        empty={
          <EmptyPanel
            icon="airplane-outline"
            title={view === 'coming' ? 'Nobody is away' : 'Nobody has been away'}
            detail="Add a sick day or a holiday, and Crewlark suggests who can take each visit."
          >
            <Button kind="secondary" icon="add" label="Add time off" onPress={add} />
          </EmptyPanel>
        }
      />
    </Screen>
  );
}
