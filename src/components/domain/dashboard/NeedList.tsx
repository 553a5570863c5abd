import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Avatar, type Column, DataList, EmptyPanel, Row, Screen } from '@/components/ui';
import { UnsentPill } from '../outbox/Unsent';
import { type NeedKind, needTitle } from './needs';
import { useFirstSync } from './useFirstSync';
import { type Matter, useNeeds } from './useNeeds';

const COLUMNS: Column<Matter>[] = [
  { title: 'Name', share: 3, cell: ({ name }) => name },
  { title: 'Details', share: 5, cell: ({ detail }) => detail() },
  { title: '', alignEnd: true, cell: ({ id }) => <UnsentPill id={id} /> },
];

/** All that one row of "Needs you" counts. Each leaves the list once it is dealt with. */
export function NeedList({ kind }: { kind: NeedKind }): ReactNode {
  const matters = useNeeds()[kind];
  return (
    <Screen title={matters.length > 0 ? needTitle(kind, matters.length) : 'Needs you'} back="/" fixed>
      <DataList
        items={matters}
        loading={useFirstSync()}
        columns={COLUMNS}
        row={({ id, name, detail }) => (
          <Row lead={<Avatar name={name} />} title={name} detail={detail()} end={<UnsentPill id={id} />} />
        )}
        onOpen={({ href }) => router.push(href)}
        empty={
          <EmptyPanel
            icon="checkmark-done-outline"
            title="All caught up"
            detail="Nothing here is waiting for you."
          />
        }
      />
    </Screen>
  );
}
