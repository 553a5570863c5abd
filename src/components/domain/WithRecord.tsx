import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyPanel, LoadNotice, Screen } from '@/components/ui';
import { useRecord } from '@/hooks/useFetched';
import { type Kind, KINDS, type RecordOf } from '@contracts/kinds';

interface WithRecordProps<K extends Kind> {
  kind: K;
  id: string;
  /** The header while there is no record. */
  title: string;
  back: Href;
  children(record: RecordOf<K>): ReactNode;
}

/** The screen of one record, or in its place why that is not here: loading, offline, failed or gone. */
export function WithRecord<K extends Kind>({
  kind,
  id,
  title,
  back,
  children,
}: WithRecordProps<K>): ReactNode {
  const { record, ...loading } = useRecord(kind, id);
  if (record) return children(record);
  return (
    <Screen title={title} back={back}>
      <LoadNotice of={loading} />
      {loading.state === 'ready' && (
        <EmptyPanel
          icon="search-outline"
          title={`This ${KINDS[kind].noun} is not here`}
          detail="It has been deleted, or is no longer yours to see."
        />
      )}
    </Screen>
  );
}
