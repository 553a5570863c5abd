import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Card, RoundButton, Screen, Section, Text } from '@/components/ui';
import { isUnbilled } from '@/domain/billing/unbilled';
import { customerName } from '@/domain/customers/names';
import { isOpen } from '@/domain/jobs/status';
import { runningBreak } from '@/domain/time/breaks';
import { useOccasion, useTable } from '@/hooks/useRecords';
import { useMay } from '@/hooks/useSession';
import type { Job } from '@contracts/jobs';
import { MoneyLeft } from '../../billing/MoneyLeft';
import { DocumentsSection } from '../../documents/DocumentsSection';
import { JobNotes } from '../../officeNotes/JobNotes';
import { RefusedNotice } from '../../outbox/Unsent';
import { AccessNotes } from '../../places/AccessNotes';
import { VisitRepeats } from '../../series/VisitRepeats';
import { ClockedInLine } from '../../time/ClockedInLine';
import { EndBreakButton } from '../../time/EndBreakButton';
import { JobHours } from '../../time/JobHours';
import { useOpenEntry } from '../../time/useOpenEntry';
import { OnMyWay } from '../OnMyWay';
import { WorkButtons } from '../WorkButtons';
import { createInvoiceFor, JobBilling } from './JobBilling';
import { JobChecklist } from './JobChecklist';
import { JobCrew } from './JobCrew';
import { JobFacts } from './JobFacts';
import { JobMenu } from './JobMenu';
import { JobPhotos } from './JobPhotos';
import { NextJobButton } from './NextJobButton';

export function JobDetail({ job }: { job: Job }): ReactNode {
  const manages = useMay('jobs:manage');
  const customer = useTable('customers').get(job.customerId);
  const running = useOpenEntry();
  const billable = isUnbilled(job, customer, useOccasion()) && customer !== undefined;

  return (
    <Screen
      title={customerName(customer)}
      subtitle={job.title}
      back={manages ? '/jobs' : '/my-jobs'}
      actions={
        manages && (
          <>
            <RoundButton
              icon="create-outline"
              label="Edit job"
              onPress={() => router.push(`/jobs/${job.id}/edit`)}
            />
            <JobMenu job={job} />
          </>
        )
      }
      footer={
        (isOpen(job) || running || billable) && (
          <>
            <ClockedInLine />
            <EndBreakButton />
            <WorkButtons job={job} quiet={billable} />
            {!isOpen(job) && !billable && running?.travel && !runningBreak(running) && <NextJobButton />}
            {billable && (
              <Button icon="receipt-outline" label="Create invoice" onPress={() => createInvoiceFor(job)} />
            )}
          </>
        )
      }
    >
      <RefusedNotice id={job.id} />
      <JobFacts job={job} customer={customer} />
      <AccessNotes job={job} />
      <OnMyWay job={job} />
      {job.notes ? (
        <Section title="Notes">
          <Card>
            <Text selectable>{job.notes}</Text>
          </Card>
        </Section>
      ) : null}
      {manages && <JobNotes job={job} />}
      <JobChecklist job={job} />
      <JobCrew job={job} />
      <VisitRepeats job={job} />
      {manages && <JobBilling job={job} customer={customer} />}
      <JobPhotos job={job} />
      {!manages && <JobNotes job={job} />}
      <MoneyLeft job={job} />
      <JobHours jobId={job.id} />
      <DocumentsSection jobId={job.id} />
    </Screen>
  );
}
