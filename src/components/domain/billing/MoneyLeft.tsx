import { type ReactNode, useState } from 'react';
import { Pill, Row, RowCard, type Status } from '@/components/ui';
import { useList } from '@/hooks/useFetched';
import { useUnsentChange } from '@/hooks/useRecords';
import { useBusiness, useMay } from '@/hooks/useSession';
import type { CashReport } from '@contracts/billing';
import type { Job } from '@contracts/jobs';
import { UnsentPill } from '../outbox/Unsent';
import { paymentKinds } from '../payments/paymentWords';
import { RecordCashSheet } from './RecordCashSheet';
import { ReportCashSheet } from './ReportCashSheet';
import { useCashWords } from './useCashWords';

const STATUSES: Record<CashReport['status'], Status> = {
  open: { label: 'Reported', icon: 'cash', tone: 'amber' },
  recorded: { label: 'Recorded', icon: 'checkmark-circle', tone: 'green' },
  dismissed: { label: 'Closed', icon: 'close-circle', tone: 'grey' },
};

function ReportRow({ report, onPress }: { report: CashReport; onPress?(): void }): ReactNode {
  const { id, status, dismissReason } = report;
  const { title, detail } = useCashWords()(report);
  const pill = useUnsentChange(id) ? <UnsentPill id={id} /> : <Pill {...STATUSES[status]} />;
  return (
    <Row
      title={title}
      detail={dismissReason ? `${dismissReason} · ${detail}` : detail}
      end={pill}
      onPress={onPress}
    />
  );
}

/** On a job's screen: what was reported there, and from its start the way to report more. It shows no price. */
export function MoneyLeft({ job }: { job: Job }): ReactNode {
  const records = useMay('payments:manage');
  const kinds = paymentKinds(useBusiness().country);
  const reports = useList('cashReports', { jobId: job.id }).records;
  const [sheet, setSheet] = useState<CashReport | 'new'>();
  const close = (): void => setSheet(undefined);
  if (job.status === 'scheduled' && reports.length === 0) return null;
  return (
    <>
      <RowCard>
        {reports.map((report) => (
          <ReportRow
            key={report.id}
            report={report}
            onPress={records && report.status === 'open' ? () => setSheet(report) : undefined}
          />
        ))}
        <Row
          icon="cash-outline"
          title={reports.length > 0 ? 'Report more money' : 'Report money left here'}
          detail={`Cash or a ${kinds.cheque.toLowerCase()} from the customer`}
          onPress={() => setSheet('new')}
        />
      </RowCard>
      {sheet === 'new' ? (
        <ReportCashSheet job={job} onClose={close} />
      ) : (
        sheet && <RecordCashSheet report={sheet} onClose={close} />
      )}
    </>
  );
}
