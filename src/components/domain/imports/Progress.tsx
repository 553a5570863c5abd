import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Hero, HeroProgress, Screen, Text } from '@/components/ui';
import { plural } from '@/domain/text/words';
import { useTable } from '@/hooks/useRecords';
import { useFormat } from '@/hooks/useSession';
import type { ImportReport, ImportSubject } from '@contracts/imports';
import { ImportCard } from './ImportCard';
import { RowMessages } from './RowMessages';
import { SUBJECTS } from './subjects';

export interface Run {
  id: string;
  /** Once it has ended. */
  report?: ImportReport;
}

interface ProgressProps extends Run {
  title: string;
  subject: ImportSubject;
  onAgain(): void;
}

/** An import under way, and then what it did. The server counts in the import's record, which sync brings. */
export function Progress({ title, subject, id, report, onAgain }: ProgressProps): ReactNode {
  const { number } = useFormat();
  const { noun, result, next } = SUBJECTS[subject];
  const record = useTable('imports').get(id);

  if (!report) {
    return (
      <Screen title={title} back="/imports">
        <Hero>
          <Text variant="heading" ink="white">
            {record ? `${number(record.created)} of ${number(record.planned)} added` : 'Sending the file…'}
          </Text>
          <HeroProgress label="Importing" fraction={record ? record.created / record.planned : 0} />
          <Text variant="small" ink="white">
            You can leave this screen. The import goes on.
          </Text>
        </Hero>
      </Screen>
    );
  }

  const stands = record?.status !== 'undone';
  return (
    <Screen
      title={title}
      back="/imports"
      footer={stands && <Button label={next.label} onPress={() => router.replace(next.href)} />}
    >
      {stands && (
        <Hero>
          <Text role="status" variant="heading" ink="white">
            {plural(report.created, noun)} added
          </Text>
          <HeroProgress label="Imported" fraction={1} />
          <Text variant="small" ink="white">
            {number(report.matched)} already here · {plural(report.problems.length, 'problem')}
          </Text>
        </Hero>
      )}
      {record && <ImportCard record={record} />}
      {stands && (
        <Button kind="secondary" label={result.label} onPress={() => router.dismissTo(result.href)} />
      )}
      <Button kind="secondary" label="Import another file" onPress={onAgain} />
      {stands && <RowMessages report={report} />}
    </Screen>
  );
}
