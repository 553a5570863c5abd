import { type ReactNode, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { confirm, Icon, type IconName, Row, RowCard, Section, useWhyOffline } from '@/components/ui';
import type { DayRange } from '@/domain/calendar/days';
import { BOOKS } from '@/domain/exports/invoices';
import { type Action, useAction } from '@/hooks/useAction';
import { useFormat, useWorkspace } from '@/hooks/useSession';
import { saveDownload } from '@/services/device/saveDownload';
import { serverUrl } from '@/services/device/serverUrl';
import { palette } from '@/theme/tokens';
import { exportEndpoints, REPORT_NAMES, type Spreadsheet, type Target } from '@contracts/reports';
import { GustoExports } from '../payroll/GustoExports';
import { BooksSheet } from './BooksSheet';
import { useSpreadsheet } from './useSpreadsheet';
import { REPORT_WORDS } from './wording';

interface DownloadRowProps {
  icon: IconName;
  title: string;
  detail?: string;
  action: Action<[]>;
}

function DownloadRow({ action, ...look }: DownloadRowProps): ReactNode {
  const offline = useWhyOffline();
  if (offline) return <Row {...look} tone="grey" detail={offline} />;
  const end = action.busy ? (
    <ActivityIndicator color={palette.brand} aria-label="Downloading" />
  ) : (
    <Icon name="download-outline" />
  );
  return <Row {...look} end={end} onPress={action.run} />;
}

function SpreadsheetRow({ of, range }: { of: Spreadsheet; range: DayRange }): ReactNode {
  const action = useSpreadsheet(of, range);
  if (of === 'payments') return <DownloadRow icon="card-outline" title="Payments received" action={action} />;
  return <DownloadRow icon="bar-chart-outline" title={REPORT_WORDS[of].title} action={action} />;
}

export function ArchiveRow(): ReactNode {
  const { ask } = useWorkspace();
  const action = useAction(async () => {
    const wanted = await confirm({
      title: 'Download everything?',
      message:
        'It holds your customers’ details, access notes and wages, so keep it safe. With photos it can be large: use Wi-Fi.',
      action: 'Download',
      cancel: 'Not now',
      harmless: true,
    });
    if (!wanted) return;
    const { path, name } = await ask(exportEndpoints.archiveLink, {});
    await saveDownload(serverUrl + path, name);
  });
  return (
    <DownloadRow
      icon="archive-outline"
      title="Download everything"
      detail="All records, photos and documents, as a ZIP"
      action={action}
    />
  );
}

export function ExportList({ range }: { range: DayRange }): ReactNode {
  const format = useFormat();
  const [target, setTarget] = useState<Target>();
  return (
    <>
      <Section title="Export invoices">
        <RowCard>
          {(Object.keys(BOOKS) as Target[]).map((name) => {
            const { invoices, rows } = BOOKS[name].most;
            return (
              <Row
                key={name}
                icon="receipt-outline"
                title={BOOKS[name].name}
                detail={`Up to ${invoices ? `${invoices} invoices and ` : ''}${format.number(rows)} rows a file`}
                onPress={() => setTarget(name)}
              />
            );
          })}
        </RowCard>
      </Section>
      <Section title="Export hours">
        <GustoExports range={range} />
      </Section>
      <Section title="Export as CSV" aside={format.dayRange(range)}>
        <RowCard>
          {(['payments', ...REPORT_NAMES] as const).map((of) => (
            <SpreadsheetRow key={of} of={of} range={range} />
          ))}
        </RowCard>
      </Section>
      <Section title="Your own copy">
        <RowCard>
          <ArchiveRow />
        </RowCard>
      </Section>
      {target && <BooksSheet target={target} range={range} onClose={() => setTarget(undefined)} />}
    </>
  );
}
