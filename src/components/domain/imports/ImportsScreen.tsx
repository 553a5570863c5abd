import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LoadNotice, Row, RowCard, Screen, Section, Text } from '@/components/ui';
import { useAsked } from '@/hooks/useAsked';
import { useList } from '@/hooks/useFetched';
import { billingEndpoints } from '@contracts/billing';
import { IMPORT_SUBJECTS } from '@contracts/imports';
import { ImportCard } from './ImportCard';
import { SUBJECTS } from './subjects';

const DONE = { icon: 'checkmark', tone: 'green' } as const;

export function ImportsScreen(): ReactNode {
  const { records, ...loading } = useList('imports', {});
  const numbered = (useAsked(billingEndpoints.numbering, {}).answer?.next ?? 1) > 1;
  return (
    <Screen title="Import" subtitle="Bring your business over, in this order" back="/settings">
      <RowCard>
        {IMPORT_SUBJECTS.map((subject, index) => {
          const { title, about, icon } = SUBJECTS[subject];
          const done = records.some((record) => record.subject === subject && record.status === 'done');
          return (
            <Row
              key={subject}
              {...(done ? DONE : { icon })}
              title={`${index + 1}. ${title}`}
              detail={about}
              onPress={() => router.push(`/imports/${subject}`)}
            />
          );
        })}
        <Row
          {...(numbered ? DONE : { icon: 'keypad-outline' })}
          title="4. Next invoice number"
          detail="Carry on from your last one"
          onPress={() => router.push(SUBJECTS.invoices.next.href)}
        />
      </RowCard>
      <Text variant="small" ink="grey" className="px-0.5">
        You see a preview first, and can undo afterwards. An import mails no customer, and the same file twice
        adds nothing.
      </Text>
      {records.length > 0 && (
        <Section title="Earlier imports">
          {records.map((record) => (
            <ImportCard key={record.id} record={record} />
          ))}
        </Section>
      )}
      <LoadNotice of={loading} />
    </Screen>
  );
}
